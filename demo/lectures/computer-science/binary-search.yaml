tagline: Halve the problem at every step
opening: Binary search finds a value in a sorted array by halving it again and again.
slides:
  - heading: Looking for 23
    figure: { kind: cells, rows: [{ cells: [2, 5, 8, 16, 23, 38, 56], focus: [3] }] }
    note: 23 is larger than 16
    say: Suppose we want 23. Look at the middle item, which is 16. Our value is larger, so it can only be in the right half.
  - heading: Half is gone each time
    figure:
      {
        kind: cells,
        rows:
          [
            { cells: [2, 5, 8, 16, 23, 38, 56], focus: [3] },
            { cells: [2, 5, 8, 16, 23, 38, 56], focus: [5], fade: [0, 1, 2, 3] },
            { cells: [2, 5, 8, 16, 23, 38, 56], mark: [4], fade: [0, 1, 2, 3, 5, 6] },
          ],
      }
    note: Found in three looks
    still: binary-search-steps.png
    say: The middle of that half is 38, which is too large. Only one item is left, and it is 23. If the range ever becomes empty, the value is not there.
  - heading: Looks in the worst case
    figure: { kind: bars, focus: [2], bars: [[A thousand, 10], [A million, 20], [A billion, 30]] }
    note: Twice the items, one more look
    say: Doubling the array adds just one more look. A million items need at most twenty, and a billion at most thirty. But the array must be sorted, or the half you discard might hold the answer.
