<h2>One block, or a chain</h2>
<p>An <strong>array</strong> keeps equal-sized items side by side, so the address of any item is one multiplication away. A <strong>linked list</strong> keeps each item in its own node, with a link to the next.</p>
<figure>
  <img src="arrays-insert.png" alt="Inserting 9 at index 2 moves the four later items one place to the right.">
  <figcaption>Making room in an array moves every later item.</figcaption>
</figure>
<h2>What each operation costs</h2>
<table>
  <thead><tr><th>Operation</th><th>Array</th><th>List</th></tr></thead>
  <tbody>
    <tr><td>Read by index</td><td>O(1)</td><td>O(n)</td></tr>
    <tr><td>Insert at the front</td><td>O(n)</td><td>O(1)</td></tr>
    <tr><td>Insert after a known item</td><td>O(n)</td><td>O(1)</td></tr>
    <tr><td>Find a value</td><td>O(n)</td><td>O(n)</td></tr>
  </tbody>
</table>
<h2>Arrays that grow</h2>
<p>When a dynamic array is full, it is copied to a block that is larger by a fixed factor. Copies become rarer as they become dearer, so appending takes constant time averaged over many appends. Python's <code>list</code> is such an array, despite its name.</p>
