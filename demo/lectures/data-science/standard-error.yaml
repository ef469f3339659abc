tagline: How far to trust a sample mean
opening: Draw another sample and you get another mean. The standard error measures that variation.
slides:
  - heading: Two different spreads
    figure:
      {
        kind: table,
        focus: [2],
        rows:
          [
            [Measure, Spread of],
            [Standard deviation, single observations],
            [Standard error, the sample mean],
          ],
      }
    note: SE = σ / √n
    say: The standard deviation describes single observations. The standard error describes their mean. For independent observations, it is the standard deviation divided by the square root of the sample size.
  - heading: Precision is expensive
    figure:
      {
        kind: bars,
        focus: [1],
        bars: [[n = 25, 4], [n = 100, 2], [n = 400, 1], ['n = 1,600', 0.5]],
      }
    note: Standard error when σ = 20
    still: standard-error-sizes.png
    say: With a standard deviation of 20, a sample of one hundred has a standard error of two. To halve it, you need four times as much data.
  - heading: A 95% confidence interval
    figure:
      {
        kind: steps,
        items: ['Sample mean: 50', 'Margin: 1.96 × 2 ≈ 3.9', 'Interval: 46.1 to 53.9'],
      }
    note: More data does not cure a biased sample
    say: For a large sample, go about two standard errors either side of the mean. Intervals built this way contain the true mean in about 95 percent of samples.
