import { colour, HEIGHT, line, paintOf, tile, WIDTH } from './drawing';
import type { Emphasis, Point } from './drawing';
import type { FigureOf } from './lecture';

type Node = Point & { id: number; label: string; parent?: Node };
const DIAMETER = 54;

function network(nodes: Node[], edges: [Node, Node][], emphasis: Emphasis, size: number): string {
  const lit = [...(emphasis.mark ?? []), ...(emphasis.focus ?? [])];
  const links = edges.map((ends) =>
    ends.every(({ id }) => lit.includes(id))
      ? line(ends, colour.accent, 6)
      : line(ends, colour.line, 3),
  );
  const tiles = nodes.map((node) => {
    const width = Math.max(size, node.label.length * 18 + (node.label.length > 2 ? 28 : 0));
    return tile(node.label, node, width, size, paintOf(node.id, emphasis));
  });
  return [...links, ...tiles].join('');
}

/** Draws nodes whose `x` is a fraction of the width and whose `y` is a depth. */
function tree(nodes: Node[], emphasis: Emphasis): string {
  const depth = Math.max(...nodes.map(({ y }) => y));
  const size = depth > 3 ? 46 : DIAMETER;
  const step = (HEIGHT - size) / Math.max(depth, 2);
  for (const node of nodes) {
    node.x *= WIDTH;
    node.y = size / 2 + node.y * step;
  }
  const edges = nodes.flatMap((node): [Node, Node][] => (node.parent ? [[node.parent, node]] : []));
  return network(nodes, edges, emphasis, size);
}

export function searchTree(figure: FigureOf<'search-tree'>): string {
  const sorted = figure.insert.toSorted((a, b) => a - b);
  function grow([key, ...rest]: number[], parent?: Node): Node[] {
    if (key === undefined) return [];
    const x = (sorted.indexOf(key) + 1) / (sorted.length + 1);
    const node = { id: key, label: String(key), x, y: parent ? parent.y + 1 : 0, parent };
    const smaller = rest.filter((other) => other < key);
    const larger = rest.filter((other) => other > key);
    return [node, ...grow(smaller, node), ...grow(larger, node)];
  }
  return tree(grow(figure.insert), figure);
}

export function heap(figure: FigureOf<'heap'>): string {
  const nodes: Node[] = [];
  for (const [index, key] of figure.keys.entries()) {
    const y = Math.floor(Math.log2(index + 1));
    const x = (index + 1.5) / 2 ** y - 1;
    nodes.push({ id: key, label: String(key), x, y, parent: nodes[(index - 1) >> 1] });
  }
  return tree(nodes, figure);
}

export function graph(figure: FigureOf<'graph'>): string {
  const nodes = figure.nodes.map(([label, across, down], id) => ({
    id,
    label,
    x: (across / 100) * WIDTH,
    y: DIAMETER / 2 + (down / 100) * (HEIGHT - DIAMETER),
  }));
  const edges = figure.edges.map(([from, to]): [Node, Node] => {
    const [a, b] = [nodes[from], nodes[to]];
    if (!a || !b) throw new Error(`The edge ${from}–${to} names a node that the graph lacks.`);
    return [a, b];
  });
  return network(nodes, edges, figure, DIAMETER);
}
