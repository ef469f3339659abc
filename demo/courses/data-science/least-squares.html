<h2>The best line</h2>
<p>A <strong>residual</strong> is an observed value minus the predicted one. Least squares chooses the line \(\hat{y} = a + bx\) with the smallest sum of squared residuals:</p>
<p>\[ b = \frac{\sum (x_i - \bar{x})(y_i - \bar{y})}{\sum (x_i - \bar{x})^2} \]</p>
<p>\[ a = \bar{y} - b\,\bar{x} \]</p>
<figure>
  <img src="least-squares-fit.png" alt="Five points around a rising line, each joined to it by a vertical residual.">
  <figcaption>The residuals, in amber, add up to zero.</figcaption>
</figure>
<h2>The class's example</h2>
<pre><code>import numpy as np

x = [1, 2, 3, 4, 5]
y = [2, 4, 5, 4, 5]
b, a = np.polyfit(x, y, 1)
# b = 0.6, a = 2.2</code></pre>
<p>Plot the residuals before you trust a fit. A curve in them means that a line is the wrong shape, and a funnel means that their spread is not constant.</p>
