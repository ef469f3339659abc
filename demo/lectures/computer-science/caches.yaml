tagline: Why nearby data is faster
opening: A processor is far quicker than its memory. Caches hide the gap.
slides:
  - heading: Further away is slower
    figure:
      {
        kind: bars,
        focus: [3],
        bars: [[Level 1 cache, 1], [Level 2 cache, 4], [Level 3 cache, 15], [Main memory, 100]],
      }
    note: Rough time for one read, in nanoseconds
    say: A cache is a small, fast store of recently used data. The nearest one answers in about a nanosecond. Main memory takes roughly a hundred times as long.
  - heading: Memory arrives in lines
    figure:
      {
        kind: cells,
        above: [miss, hit, hit, hit, hit, hit, hit, hit],
        rows: [{ cells: [0, 1, 2, 3, 4, 5, 6, 7], focus: [0], mark: [1, 2, 3, 4, 5, 6, 7] }],
      }
    note: One 64-byte line holds eight 8-byte numbers
    say: When the data is not in the cache, we have a miss. The processor then fetches a whole line, commonly 64 bytes. If you read an array in order, one miss pays for the next seven numbers.
  - heading: Write for locality
    figure:
      {
        kind: steps,
        items:
          [
            Reuse data soon after you touch it,
            Keep related data side by side,
            Read it in the order it is stored,
          ],
      }
    note: The same steps can take very different times
    say: Programs run faster when they reuse data soon, and when they use data that lies close together. These habits are called temporal and spatial locality.
