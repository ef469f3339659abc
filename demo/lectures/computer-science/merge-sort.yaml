tagline: Divide, sort and merge
opening: Merge sort rests on one fact. Two sorted lists are easy to combine.
slides:
  - heading: Split in halves
    figure:
      {
        kind: cells,
        rows:
          [
            { cells: [7, 2, 9, 4] },
            { cells: [7, 2, '', 9, 4] },
            { cells: [7, '', 2, '', 9, '', 4], mark: [0, 2, 4, 6] },
          ],
      }
    note: A single item is already sorted
    say: First split the list in half, and keep splitting until each piece holds one item. A single item is already sorted.
  - heading: Merge back together
    figure:
      {
        kind: cells,
        rows:
          [
            { cells: [7, '', 2, '', 9, '', 4] },
            { cells: [2, 7, '', 4, 9], focus: [0, 3] },
            { cells: [2, 4, 7, 9], mark: [0, 1, 2, 3] },
          ],
      }
    note: Always take the smaller front item
    still: merge-sort-merge.png
    say: Now merge the pieces in pairs. Compare the two front items, take the smaller, and repeat. On a tie, take from the left, so that equal items keep their order. That makes the sort stable.
  - heading: Sorting 1,024 items
    figure: { kind: bars, focus: [1], bars: [[Merge sort, 9217], [Insertion sort, 523776]] }
    note: Comparisons in the worst case
    say: Each level of merging handles every item once, and the number of levels is logarithmic. For about a thousand items, that is under ten thousand comparisons. Insertion sort may need half a million.
