seconds: 600
tagline: One ordering rule, and all that follows from it
opening: Welcome to binary search trees. In this class we build a structure that keeps its keys in order while they come and go. We will search it, add to it, delete from it, and work out what each of those costs.
slides:
  - heading: Why another structure?
    figure:
      {
        kind: table,
        focus: [3],
        rows:
          [
            [Structure, Search, Insert, In order],
            [Sorted array, fast, slow, 'yes'],
            [Hash table, fast, fast, 'no'],
            [Balanced tree, fast, fast, 'yes'],
          ],
      }
    note: We want all three at once
    say: A sorted array can be searched quickly, but inserting a key means shifting everything after it. A hash table inserts quickly, but scatters its keys, so it cannot tell you which one comes next. A search tree, as long as it stays in good shape, gives us quick searches, quick changes and sorted order together.
  - heading: Nodes, root and leaves
    figure:
      {
        kind: search-tree,
        insert: [50, 30, 70, 20, 40, 60, 80],
        focus: [50],
        mark: [20, 40, 60, 80],
      }
    note: The root is amber and the leaves are green
    say: A tree is made of nodes. Each node holds a key, and links to at most two children, one on the left and one on the right. The node at the top is the root. Here the root holds 50. A node with no children is a leaf. Any node, taken with everything below it, is a smaller tree that we call a subtree.
  - heading: The ordering rule
    figure:
      {
        kind: search-tree,
        insert: [50, 30, 70, 20, 40, 60, 80],
        focus: [70, 60, 80],
        mark: [30, 20, 40],
      }
    note: Smaller keys on the left, larger keys on the right
    say: One rule turns a binary tree into a search tree. Every key in a node's left subtree is smaller than the node's own key. Every key in its right subtree is larger. Look at the root. 20, 30 and 40 are all below 50, while 60, 70 and 80 are all above it. The same rule holds again at 30, and again at 70. Today we assume that no key appears twice.
  - heading: A common mistake
    figure:
      {
        kind: graph,
        nodes: [[50, 50, 0], [30, 25, 50], [70, 75, 50], [20, 12, 100], [55, 38, 100]],
        edges: [[0, 1], [0, 2], [1, 3], [1, 4]],
        focus: [4],
      }
    note: 55 is in the left subtree of 50
    say: Is this a search tree? Each child is on the correct side of its own parent, so it is tempting to say yes. But 55 sits in the left subtree of 50, and it is larger than 50. A search for 55 would turn right at the root and never find it. The rule is about whole subtrees, not only about children.
  - heading: Searching for 40
    figure:
      {
        kind: search-tree,
        insert: [50, 30, 70, 20, 40, 60, 80],
        mark: [50, 30],
        focus: [40],
        fade: [20, 60, 70, 80],
      }
    note: Left at 50, right at 30, found
    still: trees-search.png
    say: Now let us search for 40. We start at the root. 40 is smaller than 50, so we go left, and the whole right subtree is ruled out without a glance. 40 is larger than 30, so we go right. The next node holds 40, and we have found it in three comparisons. A search always follows a single path down from the root.
  - heading: Searching for 65
    figure:
      {
        kind: search-tree,
        insert: [50, 30, 70, 20, 40, 60, 80],
        mark: [50, 70, 60],
        fade: [20, 30, 40, 80],
      }
    note: An empty link means that the key is absent
    say: What if the key is not there? Search for 65. It is larger than 50, so go right. It is smaller than 70, so go left. It is larger than 60, but 60 has no right child. That empty link is the only place where 65 could have been, so we know it is absent.
  - heading: Search in code
    figure:
      kind: code
      focus: [1]
      text: |
        def search(node, key):
          while node and node.key != key:
            if key < node.key: node = node.left
            else:              node = node.right
          return node
    note: Each turn of the loop goes down one level
    say: The code is a short loop. While there is a node, and it does not hold our key, we step to the left or the right child. When the loop ends, we hold either the node we wanted or nothing at all. Each turn goes down one level. Remember that, because it will tell us the cost.
  - heading: Inserting 65
    figure:
      {
        kind: search-tree,
        insert: [50, 30, 70, 20, 40, 60, 80, 65],
        mark: [50, 70, 60],
        focus: [65],
      }
    note: A new key goes where the search for it ends
    say: Insertion is a failed search with one more step. To insert 65, follow the same path as before, until you reach the empty link to the right of 60. Put a new node there. The new key always becomes a leaf, and no other node has to move. Compare that with the sorted array, where every larger key had to shift along.
  - heading: Your turn
    figure: { kind: cells, rows: [{ cells: [8, 3, 10, 6, 1, 7], focus: [5] }] }
    note: Insert these from left to right. Where does 7 go?
    say: Try one yourself. Start with an empty tree, and insert these six keys from left to right. The first key becomes the root, and every later one begins its journey there. Which node ends up as the parent of 7? Pause the video and draw it before you go on.
  - heading: The answer
    figure: { kind: search-tree, insert: [8, 3, 10, 6, 1, 7], mark: [8, 3, 6], focus: [7] }
    note: 7 is the right child of 6
    say: Here is the answer. 7 is smaller than 8, so it goes left. It is larger than 3, so it goes right. It is larger than 6, and the link to the right of 6 is empty, so that is its place. If your tree differs, check that you started from the root each time. Now back to our first tree.
  - heading: The smallest and the largest
    figure:
      {
        kind: search-tree,
        insert: [50, 30, 70, 20, 40, 60, 80, 65],
        mark: [50, 30, 70],
        focus: [20, 80],
      }
    note: Keep left for the minimum, right for the maximum
    say: The rule also tells us where the extremes are. To find the smallest key, keep going left until you cannot. That brings us to 20. To find the largest, keep going right, which brings us to 80. Notice that the smallest node never has a left child. We will use that fact when we delete.
  - heading: Walking in order
    figure:
      kind: code
      focus: [3]
      text: |
        def in_order(node):
          if node:
            in_order(node.left)
            print(node.key)
            in_order(node.right)
    note: 20, 30, 40, 50, 60, 65, 70, 80
    say: To list every key in sorted order, walk the left subtree, then visit the node, then walk the right subtree. This is called an in-order traversal. It works because everything on the left is smaller, and everything on the right is larger. Each node is visited once, so the time is proportional to the number of keys.
  - heading: Keys from 55 to 72
    figure:
      {
        kind: search-tree,
        insert: [50, 30, 70, 20, 40, 60, 80, 65],
        mark: [60, 65, 70],
        fade: [20, 30, 40],
      }
    note: A range query skips whole subtrees
    say: The same walk can answer questions about a range. Suppose we want every key from 55 to 72. The root is already too small, so nothing on its left can qualify, and we skip that side altogether. On the right we collect 60, 65 and 70. A hash table would have to inspect every key. This is one reason why databases keep their indexes in trees.
  - heading: Deleting a leaf
    figure: { kind: search-tree, insert: [50, 30, 70, 20, 40, 60, 80, 65], focus: [20] }
    note: 'No children: remove the node'
    say: Deletion has three cases, depending on how many children the node has. The first is easy. To delete a leaf, such as 20, empty the link that leads to it. Nothing hangs below a leaf, so nothing else is affected.
  - heading: Deleting a node with one child
    figure: { kind: search-tree, insert: [50, 30, 70, 40, 60, 80, 65], focus: [30], mark: [40] }
    note: 'One child: the child takes its place'
    say: With 20 gone, 30 has just one child. To delete 30, link its parent straight to that child. 40 moves up, bringing along anything below it. Those keys were on the left of 50 before, and they still are, so the rule holds.
  - heading: Deleting a node with two children
    figure: { kind: search-tree, insert: [50, 40, 70, 60, 80, 65], focus: [50], mark: [60] }
    note: The successor is the smallest key on the right
    say: The third case needs more thought. Suppose we delete the root, 50. It has two subtrees, and something must stand between them. The next key in sorted order will do. We call it the successor. To find it, step right once, then go left as far as you can. Here the successor is 60.
  - heading: The successor moves up
    figure: { kind: search-tree, insert: [60, 40, 70, 65, 80], focus: [60], mark: [65] }
    note: Copy the successor, then delete its old node
    say: Copy 60 into the root, and delete the node it came from. That node was the smallest in its subtree, so it had no left child. Removing it is therefore one of the two easy cases. Its only child, 65, takes its place. Check the result. Everything left of 60 is smaller, and everything right of it is larger.
  - heading: Height decides the cost
    figure:
      {
        kind: table,
        focus: [4],
        rows: [[Levels, Most keys], [3, 7], [4, 15], [10, '1,023'], [20, '1,048,575']],
      }
    note: Each level holds twice as many as the one above
    say: Search, insertion and deletion each follow one path, so their cost depends on the height of the tree. The height is the number of links on the longest path from the root to a leaf. Each level has room for twice as many nodes as the one above. Ten full levels hold about a thousand keys, and twenty hold about a million. At best, then, the height grows with the logarithm of the number of keys.
  - heading: The worst case
    figure: { kind: search-tree, insert: [10, 20, 30, 40, 50], mark: [10, 20, 30, 40], focus: [50] }
    note: Sorted input makes a chain
    still: trees-chain.png
    say: But the shape depends on the order of arrival. Insert 10, 20, 30, 40 and 50, in that order. Each key is larger than all before it, so each goes to the far right. The tree is now a linked list in disguise, and a search may visit every node. This is no rare accident. Dates and serial numbers usually arrive sorted.
  - heading: Searching a million keys
    figure: { kind: bars, focus: [1], bars: [[Balanced, 20], [Chain, 1000000]] }
    note: Nodes visited in the worst case
    say: The difference is enormous. With a million keys, a perfectly balanced tree needs at most twenty steps. A chain may need a million. Keys that arrive in random order give a logarithmic height on average, but we can seldom choose our input.
  - heading: A rotation restores balance
    figure:
      {
        kind: graph,
        nodes: [[10, 10, 0], [20, 22, 50], [30, 34, 100], [20, 74, 20], [10, 61, 80], [30, 87, 80]],
        edges: [[0, 1], [1, 2], [3, 4], [3, 5]],
        focus: [1, 3],
      }
    note: Before and after rotating left at 10
    say: The remedy is a rotation. On the left is a chain of three nodes. Lift 20, and let 10 become its left child. The keys are in the same order, but the tree is shorter, and only a few links have changed. Red-black trees use rotations after insertions and deletions to guarantee a logarithmic height. Java's tree map is built this way.
  - heading: What to remember
    figure:
      {
        kind: steps,
        items:
          [
            'Smaller on the left, larger on the right',
            'Search, insert and delete follow one path',
            An in-order walk gives sorted keys,
            The height decides the cost,
          ],
      }
    note: 'Next: heaps'
    say: Let us sum up. Smaller keys go left and larger keys go right, at every node. Searching, inserting and deleting each follow one path. An in-order walk gives the keys sorted. And the height decides the cost, which is why balance matters. Now try the exercises, and draw each tree on paper as you go.
