<h2>Divide and conquer</h2>
<ol>
  <li>Split the list into two halves.</li>
  <li>Sort each half in the same way.</li>
  <li>Merge them, always taking the smaller front item.</li>
</ol>
<figure>
  <img src="merge-sort-merge.png" alt="7, 2, 9 and 4 merge into the pairs 2, 7 and 4, 9, and then into 2, 4, 7, 9.">
  <figcaption>Four items need two levels of merging.</figcaption>
</figure>
<h2>Cost</h2>
<p>Sorting \(n\) items costs two half-sized sorts and one merge:</p>
<p>\[ T(n) = 2\,T(n/2) + O(n) \]</p>
<p>There are about \(\log_2 n\) levels with linear work on each, so the total is \(O(n \log n)\), even in the worst case. The usual version for arrays needs spare room for \(n\) items.</p>
<h2>Stability</h2>
<p>Taking from the left half on a tie keeps equal items in their original order. Sort students by name and then, stably, by year, and each year stays in alphabetical order.</p>
