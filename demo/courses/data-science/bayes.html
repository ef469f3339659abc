<h2>Turning a probability round</h2>
<p>We often know how likely the evidence \(E\) is under a hypothesis \(H\), and want the reverse:</p>
<p>\[ P(H \mid E) = \frac{P(E \mid H)\,P(H)}{P(E)} \]</p>
<p>\(P(H)\) is the <strong>prior</strong>, or base rate, and \(P(H \mid E)\) is the <strong>posterior</strong>.</p>
<h2>Count people</h2>
<figure>
  <img src="bayes-counts.png" alt="Of 10,000 people, 100 are ill and 90 of them test positive. 9,900 are well and 495 of them test positive.">
  <figcaption>A 1% base rate, 90% sensitivity and a 5% false positive rate.</figcaption>
</figure>
<p>Of the 585 positives, 90 are ill: about 15%. The same test says much more where the condition is common.</p>
<table>
  <thead><tr><th>Base rate</th><th>Ill, if positive</th></tr></thead>
  <tbody>
    <tr><td>0.1%</td><td>2%</td></tr>
    <tr><td>1%</td><td>15%</td></tr>
    <tr><td>10%</td><td>67%</td></tr>
    <tr><td>50%</td><td>95%</td></tr>
  </tbody>
</table>
