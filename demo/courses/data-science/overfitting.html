<h2>Signal and noise</h2>
<p>A model <strong>overfits</strong> when it learns accidents of its training data. It <strong>underfits</strong> when it is too rigid to learn the pattern. Only data that it has not seen can show how well it predicts.</p>
<figure>
  <img src="overfitting-curves.png" alt="As complexity grows, training error keeps falling, while validation error falls and then rises.">
  <figcaption>The typical shape of the two errors.</figcaption>
</figure>
<h2>Three sets, three jobs</h2>
<table>
  <thead><tr><th>Set</th><th>Used to</th></tr></thead>
  <tbody>
    <tr><td>Training</td><td>Fit each model</td></tr>
    <tr><td>Validation</td><td>Choose between models</td></tr>
    <tr><td>Test</td><td>Judge the chosen one, once</td></tr>
  </tbody>
</table>
<h2>Remedies</h2>
<ul>
  <li>Gather more data, or use a simpler model.</li>
  <li><strong>Regularise:</strong> add a penalty such as \(\lambda \sum w_j^2\) to the loss.</li>
  <li>Stop training when the validation error stops falling.</li>
</ul>
<p>Fit every step on the training data alone, scaling and feature selection included. Anything else <strong>leaks</strong> the held-out data into the model.</p>
