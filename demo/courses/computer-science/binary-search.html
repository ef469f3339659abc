<h2>Halving the range</h2>
<p>Compare the target with the middle of a <strong>sorted</strong> array, and discard the half that cannot hold it. An array of \(n\) items needs at most \(\lfloor \log_2 n \rfloor + 1\) looks.</p>
<figure>
  <img src="binary-search-steps.png" alt="A search for 23 among seven numbers looks at 16, then 38, then 23.">
  <figcaption>Three looks are enough for seven items.</figcaption>
</figure>
<pre><code>def search(items, target):
    low, high = 0, len(items) - 1
    while low &lt;= high:
        mid = (low + high) // 2
        if items[mid] == target:
            return mid
        if items[mid] &lt; target:
            low = mid + 1
        else:
            high = mid - 1
    return None</code></pre>
<h2>Why it is right</h2>
<blockquote>If the target is in the array, it lies between <code>low</code> and <code>high</code>.</blockquote>
<p>This <strong>invariant</strong> holds at the start and after every turn. The range shrinks each time, so the loop must end.</p>
