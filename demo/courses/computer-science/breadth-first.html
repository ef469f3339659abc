<h2>Nearest first</h2>
<p>Breadth-first search visits every vertex one edge from the start, then every vertex two edges away, and so on. A <strong>queue</strong> keeps that order.</p>
<figure>
  <img src="breadth-first-path.png" alt="A graph of six vertices, with the path S, B, D, F marked.">
  <figcaption>One of the shortest paths from S to F.</figcaption>
</figure>
<pre><code>from collections import deque

def distances(graph, start):
    dist = {start: 0}
    queue = deque([start])
    while queue:
        v = queue.popleft()
        for w in graph[v]:
            if w not in dist:
                dist[w] = dist[v] + 1
                queue.append(w)
    return dist</code></pre>
<h2>Cost and limits</h2>
<p>Each vertex enters the queue at most once, so with adjacency lists the time is \(O(V + E)\). The paths found have the fewest <em>edges</em>. If edges have different non-negative weights, use Dijkstra's algorithm.</p>
