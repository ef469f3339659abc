<h2>The spread of a mean</h2>
<p>For \(n\) independent observations with standard deviation \(\sigma\), the sample mean has the <strong>standard error</strong></p>
<p>\[ \mathrm{SE} = \frac{\sigma}{\sqrt{n}} \]</p>
<figure>
  <img src="standard-error-sizes.png" alt="Samples of 25, 100, 400 and 1,600 have standard errors of 4, 2, 1 and 0.5.">
  <figcaption>With σ = 20, four times the data halves the error.</figcaption>
</figure>
<h2>Confidence intervals</h2>
<p>The mean of a large sample is close to normally distributed, so \(\bar{x} \pm 1.96\,\mathrm{SE}\) covers the true mean in about 95% of samples. When \(\sigma\) is estimated from a small sample, use Student's <em>t</em> distribution instead.</p>
<h2>What it leaves out</h2>
<p>The standard error measures chance alone. A survey that reaches the wrong people stays wrong however large it grows.</p>
