<h2>Computing a key's place</h2>
<p>A <strong>hash function</strong> turns a key into the number of a bucket. Equal keys always get the same bucket. Different keys sometimes do too, which is a <strong>collision</strong>.</p>
<figure>
  <img src="hash-tables-chain.png" alt="Seven buckets. Bucket 0 holds 14, bucket 2 holds 23 and 30, and bucket 4 holds 11.">
  <figcaption>23 and 30 collide, so bucket 2 holds a chain.</figcaption>
</figure>
<pre><code>def find(buckets, key):
    i = hash(key) % len(buckets)
    for k, value in buckets[i]:
        if k == key:
            return value
    return None</code></pre>
<h2>The load factor</h2>
<p>With \(n\) keys in \(m\) buckets, the average chain has length</p>
<p>\[ \alpha = \frac{n}{m} \]</p>
<p>Growing the table keeps \(\alpha\) below a fixed limit, so a lookup takes constant time on average. The worst case is still linear, and the keys are kept in no useful order.</p>
