<h2>The ordering rule</h2>
<p>Every key in a node's left subtree is smaller than the node's own, and every key on the right is larger. A search therefore follows one path from the root.</p>
<figure>
  <img src="trees-search.png" alt="A search for 40 goes left from the root, 50, then right from 30.">
  <figcaption>Finding 40 takes three comparisons.</figcaption>
</figure>
<h2>Inserting</h2>
<p>Search for the key, and put a new leaf where the search runs out.</p>
<pre><code>def insert(node, key):
    if node is None:
        return Node(key)
    if key &lt; node.key:
        node.left = insert(node.left, key)
    elif key &gt; node.key:
        node.right = insert(node.right, key)
    return node</code></pre>
<h2>Deleting</h2>
<ol>
  <li><strong>No children:</strong> remove the node.</li>
  <li><strong>One child:</strong> the child takes its place.</li>
  <li><strong>Two children:</strong> copy in the <em>successor</em>, the smallest key on the right, then delete the successor's old node.</li>
</ol>
<h2>Cost</h2>
<p>Each operation costs about as many steps as the tree is tall. Counted in links, the height \(h\) of a tree of \(n\) keys satisfies</p>
<p>\[ \lfloor \log_2 n \rfloor \le h \le n - 1 \]</p>
<table>
  <thead><tr><th>Operation</th><th>Balanced</th><th>Chain</th></tr></thead>
  <tbody>
    <tr><td>Search</td><td>O(log n)</td><td>O(n)</td></tr>
    <tr><td>Insert</td><td>O(log n)</td><td>O(n)</td></tr>
    <tr><td>Delete</td><td>O(log n)</td><td>O(n)</td></tr>
    <tr><td>List in order</td><td>O(n)</td><td>O(n)</td></tr>
  </tbody>
</table>
<figure>
  <img src="trees-chain.png" alt="The keys 10 to 50 form a single chain of right children.">
  <figcaption>Keys that arrive sorted give the worst shape.</figcaption>
</figure>
<p>AVL trees and red-black trees prevent this with <strong>rotations</strong>, which change a tree's shape but not the order of its keys.</p>
