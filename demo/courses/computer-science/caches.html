<h2>Hits and misses</h2>
<p>A <strong>cache</strong> keeps copies of recently used memory close to the processor. A read that finds its data there is a <strong>hit</strong>. A <strong>miss</strong> fetches a whole line, commonly 64 bytes, from a slower level.</p>
<p>With a hit time \(t\), a miss rate \(m\) and a miss penalty \(p\), the average read takes</p>
<p>\[ t + m \times p \]</p>
<h2>Two kinds of locality</h2>
<ul>
  <li><strong>Temporal:</strong> what was just used is likely to be used again.</li>
  <li><strong>Spatial:</strong> its neighbours are likely to be used next.</li>
</ul>
<h2>Loop order matters</h2>
<p>C stores a grid one row after another, so this loop reads memory in order:</p>
<pre><code>for (int r = 0; r &lt; N; r++)
  for (int c = 0; c &lt; N; c++)
    sum += grid[r][c];</code></pre>
<p>Swap the two loops and the additions are the same, but on a large grid nearly every read can miss.</p>
