tagline: Compute where a key lives
opening: A hash table finds a key by computing where it should be.
slides:
  - heading: From key to bucket
    figure:
      {
        kind: cells,
        above: [0, 1, 2, 3, 4, 5, 6],
        rows: [{ cells: [14, ' ', 23, ' ', 11, ' ', ' '], focus: [2], mark: [0, 4] }],
      }
    note: 23 mod 7 = 2
    say: The table is an array of buckets. A hash function turns a key into a bucket number. Here we divide by seven and keep the remainder, so 23 goes in bucket two.
  - heading: Collisions form a chain
    figure:
      {
        kind: cells,
        above: [0, 1, 2, 3, 4, 5, 6],
        rows:
          [
            { cells: [14, ' ', 23, ' ', 11, ' ', ' '], mark: [0, 2, 4] },
            { cells: ['', '', 30, '', '', '', ''], focus: [2] },
          ],
      }
    note: 30 mod 7 = 2 as well
    still: hash-tables-chain.png
    say: The key 30 also leaves a remainder of two. That is a collision. One remedy is chaining, where each bucket holds a short list of its keys.
  - heading: Keep the chains short
    figure:
      {
        kind: steps,
        items:
          [Load factor = keys ÷ buckets, 'When it is too high, add buckets', Place every key again],
      }
    note: O(1) on average, O(n) at worst
    say: The load factor is the number of keys per bucket. When it grows too high, we make a larger table and place every key again. With a good hash function, a lookup takes constant time on average. If every key lands in one bucket, it takes linear time.
