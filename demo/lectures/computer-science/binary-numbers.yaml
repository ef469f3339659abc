tagline: Counting with two digits
opening: A computer stores every number with just two digits, zero and one.
slides:
  - heading: Each place doubles
    figure:
      {
        kind: cells,
        above: [128, 64, 32, 16, 8, 4, 2, 1],
        rows: [{ cells: [0, 0, 1, 0, 1, 1, 0, 1], mark: [2, 4, 5, 7] }],
      }
    note: 32 + 8 + 4 + 1 = 45
    still: binary-numbers-places.png
    say: In decimal, each place is worth ten times the one to its right. In binary, it is worth twice as much. Add up the places that hold a one. This byte is 45.
  - heading: Negative numbers
    figure:
      {
        kind: cells,
        above: [−128, 64, 32, 16, 8, 4, 2, 1],
        rows: [{ cells: [1, 1, 0, 1, 0, 0, 1, 1], focus: [0], mark: [1, 3, 6, 7] }],
      }
    note: −128 + 64 + 16 + 2 + 1 = −45
    say: In two's complement, the leftmost place counts as negative. To negate a number, flip every bit and add one. This byte is minus 45.
  - heading: Bits run out
    figure:
      {
        kind: cells,
        rows:
          [
            { cells: [0, 1, 1, 1, 1, 1, 1, 1], mark: [1, 2, 3, 4, 5, 6, 7] },
            { cells: [1, 0, 0, 0, 0, 0, 0, 0], focus: [0] },
          ],
      }
    note: 127 + 1 wraps round to −128
    say: Eight bits have only 256 patterns. Add one to the largest signed byte, and the carry reaches the negative place. That is overflow.
