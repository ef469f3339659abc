tagline: Explore a graph, nearest first
opening: Breadth-first search explores a graph in rings, like a ripple on a pond.
slides:
  - heading: Start from one vertex
    figure:
      {
        kind: graph,
        nodes: &nodes [[S, 10, 50], [B, 35, 5], [C, 35, 95], [D, 62, 5], [E, 62, 95], [F, 88, 50]],
        edges: &edges [[0, 1], [0, 2], [1, 3], [2, 3], [2, 4], [3, 5], [4, 5]],
        focus: [0],
      }
    note: 'Queue: S'
    say: Put the starting vertex in a queue, and mark it as seen. Then repeat one step. Take the vertex at the front, and add its unseen neighbours to the back, marking each one.
  - heading: One ring at a time
    figure: { kind: graph, nodes: *nodes, edges: *edges, mark: [0], focus: [1, 2] }
    note: 'Queue: B, C'
    say: B and C are one edge away, so they go in first. A queue is first in, first out. Both will be handled before anything further away.
  - heading: Shortest paths for free
    figure: { kind: graph, nodes: *nodes, edges: *edges, mark: [0, 1, 3], focus: [5] }
    note: F is three edges from S
    still: breadth-first-path.png
    say: So the first time we reach a vertex, we have reached it by the fewest edges. Remember where each vertex was found from, and you can trace the path back. The time is proportional to the number of vertices plus edges.
