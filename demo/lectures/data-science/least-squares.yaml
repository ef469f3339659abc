tagline: The line that misses by least
opening: Linear regression predicts one quantity from another with a straight line.
slides:
  - heading: Five observations
    figure:
      {
        kind: plot,
        axes: [Hours of study, Score],
        max: [6, 6.5],
        dots: &dots [[1, 2], [2, 4], [3, 5], [4, 4], [5, 5]],
      }
    note: No straight line passes through them all
    say: Here are five students, with their hours of study and their scores. Any line will miss some of them. The vertical distance from a point to the line is its residual.
  - heading: Minimise the squared residuals
    figure:
      {
        kind: plot,
        axes: [Hours of study, Score],
        max: [6, 6.5],
        dots: *dots,
        lines:
          [
            { name: Best fit, points: [[0, 2.2], [6, 5.8]] },
            { points: [[1, 2], [1, 2.8]] },
            { points: [[2, 4], [2, 3.4]] },
            { points: [[3, 5], [3, 4]] },
            { points: [[4, 4], [4, 4.6]] },
            { points: [[5, 5], [5, 5.2]] },
          ],
      }
    note: ŷ = 2.2 + 0.6x
    still: least-squares-fit.png
    say: Least squares picks the line with the smallest sum of squared residuals. Here the slope is 0.6, so each extra hour goes with 0.6 more points. The line always passes through the two means.
  - heading: Three cautions
    figure:
      {
        kind: steps,
        items:
          [
            One outlier can drag the line,
            Do not predict far outside the data,
            A slope does not prove a cause,
          ],
      }
    note: Always plot the residuals
    say: Squaring gives outliers a strong pull. Predictions far outside the data are guesses. And a slope shows an association, which need not be a cause.
