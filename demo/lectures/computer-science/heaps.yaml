tagline: The smallest key, always on top
opening: A heap is a tree that always has its smallest key ready.
slides:
  - heading: The heap rule
    figure: { kind: heap, keys: [3, 8, 5, 12, 9, 7], focus: [3] }
    note: No parent is larger than its children
    still: heaps-rule.png
    say: In a min-heap, no parent is larger than its children. So the minimum is at the root. Unlike a search tree, a heap has no rule about left and right.
  - heading: Stored in an array
    figure:
      {
        kind: cells,
        above: [0, 1, 2, 3, 4, 5],
        rows: [{ cells: [3, 8, 5, 12, 9, 7], focus: [1], mark: [3, 4] }],
      }
    note: The children of i are at 2i + 1 and 2i + 2
    say: The levels fill from left to right, so the tree fits in an array without any links. To find a node's children, double its index and add one or two.
  - heading: Inserting 2
    figure: { kind: heap, keys: [2, 8, 3, 12, 9, 7, 5], focus: [2], mark: [3, 5] }
    note: 2 swaps with 5, then with 3
    say: To insert, add the key at the end and swap it upwards while it is smaller than its parent. To remove the minimum, move the last key to the root and swap it down with the smaller child. Both follow one path, so both take logarithmic time.
