tagline: Learning the noise instead of the signal
opening: A model can fit its training data perfectly and still predict badly.
slides:
  - heading: Two fits to the same data
    figure:
      {
        kind: plot,
        axes: [Input, Output],
        max: [8, 8],
        dots: &dots [[1, 2.6], [2, 1.6], [3, 4.4], [4, 3], [5, 5.8], [6, 4.4], [7, 7.6]],
        lines:
          [{ name: Simple, points: [[0.5, 1.6], [7.6, 6.2]] }, { name: Overfit, points: *dots }],
      }
    note: The amber model has no training error
    say: The amber model passes through every point, so it has learned the noise along with the trend. The simple line misses a little, but is likely to do better on new data.
  - heading: Watch the validation error
    figure:
      {
        kind: plot,
        axes: [Model complexity, Error],
        max: [8, 8],
        lines:
          [
            {
              name: Training,
              points:
                [[0.5, 6.8], [1.5, 4.6], [2.5, 3.2], [3.5, 2.3], [4.5, 1.7], [6, 1.1], [8, 0.7]],
            },
            {
              name: Validation,
              points:
                [[0.5, 7.6], [1.5, 5.5], [2.5, 4.2], [3.5, 3.6], [4.5, 3.7], [6, 4.7], [8, 6.8]],
            },
          ],
      }
    note: Choose the lowest point of the amber curve
    still: overfitting-curves.png
    say: As a model grows more flexible, its training error keeps falling. Its error on held-out data typically falls, then rises. Choose the model near the bottom of that curve.
  - heading: Five-fold cross-validation
    figure:
      {
        kind: cells,
        rows:
          [
            { cells: &folds [1, 2, 3, 4, 5], focus: [0] },
            { cells: *folds, focus: [1] },
            { cells: *folds, focus: [2] },
            { cells: *folds, focus: [3] },
            { cells: *folds, focus: [4] },
          ],
      }
    note: Train on four parts and validate on the amber one
    say: When data is scarce, hold out each part in turn and average the errors. Keep a separate test set, and use it only once, at the end.
