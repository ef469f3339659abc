<h2>The heap rule</h2>
<p>In a <strong>min-heap</strong> no parent is larger than its children, and the levels fill from left to right. The minimum is always at the root, which makes a heap the usual way to build a <strong>priority queue</strong>.</p>
<figure>
  <img src="heaps-rule.png" alt="A heap with 3 at the root, 8 and 5 below it, and 12, 9 and 7 at the bottom.">
  <figcaption>As an array: 3, 8, 5, 12, 9, 7.</figcaption>
</figure>
<p>Counting from 0, node \(i\) has its children at \(2i + 1\) and \(2i + 2\).</p>
<h2>Using one</h2>
<pre><code>import heapq

jobs = [8, 3, 12, 5]
heapq.heapify(jobs)      # O(n)
heapq.heappush(jobs, 2)  # O(log n)
heapq.heappop(jobs)      # gives 2</code></pre>
<p>A heap is only partly ordered, so finding any key but the minimum may mean looking at all of them.</p>
