tagline: What a positive test really means
opening: A good test comes back positive. How likely is the condition? It depends on how rare it is.
slides:
  - heading: Three facts
    figure:
      {
        kind: steps,
        items:
          [
            1% of people have the condition,
            The test finds 90% of them,
            It wrongly flags 5% of the rest,
          ],
      }
    note: Prior, sensitivity and false positive rate
    say: Suppose one person in a hundred has the condition. The test finds 90 percent of them. It also wrongly flags five percent of healthy people.
  - heading: Count 10,000 people
    figure:
      {
        kind: graph,
        nodes:
          [
            ['10,000', 50, 0],
            [100 ill, 25, 48],
            ['9,900 well', 75, 48],
            [90 +, 13, 100],
            [10 −, 37, 100],
            [495 +, 63, 100],
            ['9,405 −', 87, 100],
          ],
        edges: [[0, 1], [0, 2], [1, 3], [1, 4], [2, 5], [2, 6]],
        focus: [3, 5],
      }
    note: Positive results are amber
    still: bayes-counts.png
    say: Picture ten thousand people. One hundred are ill, and 90 of them test positive. Of the healthy majority, 495 test positive too.
  - heading: Most positives are false
    figure: { kind: bars, focus: [0], bars: [[True positives, 90], [False positives, 495]] }
    note: 90 / (90 + 495) ≈ 15%
    say: So only about 15 percent of the people who test positive are ill. The evidence raised the probability fifteen times, but from a low start. Never forget the base rate.
