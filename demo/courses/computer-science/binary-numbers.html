<h2>Place value</h2>
<p>Each <strong>bit</strong> is worth twice the one to its right. Eight bits make a <strong>byte</strong>, and \(n\) bits have \(2^n\) patterns.</p>
<figure>
  <img src="binary-numbers-places.png" alt="The byte 00101101, with ones under the places 32, 8, 4 and 1.">
  <figcaption>32 + 8 + 4 + 1 = 45.</figcaption>
</figure>
<h2>Two's complement</h2>
<p>In a signed number the leftmost place counts as negative. To negate a number, flip every bit and add one. The same bits can therefore mean two things:</p>
<table>
  <thead><tr><th>Bits</th><th>Unsigned</th><th>Signed</th></tr></thead>
  <tbody>
    <tr><td><code>00101101</code></td><td>45</td><td>45</td></tr>
    <tr><td><code>01111111</code></td><td>127</td><td>127</td></tr>
    <tr><td><code>10000000</code></td><td>128</td><td>−128</td></tr>
    <tr><td><code>11010011</code></td><td>211</td><td>−45</td></tr>
  </tbody>
</table>
<h2>Overflow</h2>
<p>A result that does not fit has <strong>overflowed</strong>. Java's integers wrap round, C leaves signed overflow undefined, and Python's integers grow as needed.</p>
