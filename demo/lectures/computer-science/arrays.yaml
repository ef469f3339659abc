tagline: Two ways to keep things in a row
opening: Arrays and linked lists both hold a sequence, but they make different things cheap.
slides:
  - heading: An array is one block
    figure:
      {
        kind: cells,
        above: [0, 1, 2, 3, 4, 5],
        rows: [{ cells: [12, 7, 31, 18, 4, 25], focus: [3] }],
      }
    note: address = start + index × item size
    say: An array keeps its items side by side in memory. To reach item three, multiply three by the item size and add the start address. That takes the same time however long the array is.
  - heading: Inserting shifts the rest
    figure:
      {
        kind: cells,
        rows:
          [
            { cells: [12, 7, 31, 18, 4, 25, ' '] },
            { cells: [12, 7, 9, 31, 18, 4, 25], focus: [2], mark: [3, 4, 5, 6] },
          ],
      }
    note: Four items move to make room for one
    still: arrays-insert.png
    say: The price is paid on insertion. To put 9 in the middle, every later item must move one place to the right.
  - heading: A list is a chain of nodes
    figure:
      {
        kind: graph,
        nodes: [[12, 10, 25], [7, 30, 25], [9, 50, 85], [31, 70, 25], [18, 90, 25]],
        edges: [[0, 1], [1, 2], [2, 3], [3, 4]],
        focus: [2],
        mark: [1, 3],
      }
    note: Two links change and nothing moves
    say: A linked list keeps each item in a node that points to the next. Inserting after a node you already hold changes only two links. But to reach an item by position, you must walk from the head.
  - heading: Which to choose
    figure:
      {
        kind: table,
        rows:
          [
            [Operation, Array, Linked list],
            [Read by index, O(1), O(n)],
            [Insert at front, O(n), O(1)],
            [Find a value, O(n), O(n)],
          ],
      }
    note: Start with an array
    say: Choose by the operation you do most. When in doubt, start with an array, since processors read neighbouring memory quickly.
