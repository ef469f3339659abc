import { box, colour, disc, HEIGHT, line, paintOf, text, tile, WIDTH } from './drawing';
import type { Point } from './drawing';
import type { Figure, FigureOf } from './lecture';
import { graph, heap, searchTree } from './networks';

/** Centres `count` rows in the figure, each at most `tallest` high. */
function stack(count: number, tallest: number): { height: number; at: (row: number) => number } {
  const height = Math.min(tallest, HEIGHT / count);
  return { height, at: (row) => HEIGHT / 2 + (row - (count - 1) / 2) * height };
}

function cells({ rows, above }: FigureOf<'cells'>): string {
  const first = above.length > 0 ? 1 : 0;
  const { height, at } = stack(rows.length + first, 76);
  const pitch = Math.min(104, WIDTH / Math.max(...rows.map((row) => row.cells.length)));
  const across = (index: number, count: number): number =>
    WIDTH / 2 + (index - (count - 1) / 2) * pitch;
  const heads = above.map((label, index) =>
    text(label, { x: across(index, above.length), y: at(0) + 10 }, { fill: colour.soft, size: 26 }),
  );
  const tiles = rows.flatMap((row, level) =>
    row.cells.map((label, index) => {
      const centre = { x: across(index, row.cells.length), y: at(level + first) };
      return label && tile(label, centre, pitch - 8, height - 10, paintOf(index, row));
    }),
  );
  return [...heads, ...tiles].join('');
}

function code(figure: FigureOf<'code'>): string {
  const lines = figure.text.trimEnd().split('\n');
  const { at } = stack(lines.length, 44);
  const style = { family: 'DejaVu Sans Mono, monospace', anchor: 'start', weight: 400 } as const;
  return lines
    .map((words, row) => {
      const fill = figure.focus.includes(row) ? colour.focus : colour.text;
      return text(words, { x: 24, y: at(row) }, { ...style, fill });
    })
    .join('');
}

function table({ rows, focus }: FigureOf<'table'>): string {
  const { height, at } = stack(rows.length, 62);
  return rows
    .flatMap((row, level) => {
      const body = focus.includes(level) ? colour.focus : colour.text;
      const style = level === 0 ? { fill: colour.accent } : ({ fill: body, weight: 400 } as const);
      const y = at(level) - height / 2;
      const rule = level === 0 ? '' : box({ x: 0, y }, WIDTH, 2, colour.shape, 0);
      const words = row.map((label, column) =>
        text(label, { x: ((column + 0.5) * WIDTH) / row.length, y: at(level) }, style),
      );
      return [rule, ...words];
    })
    .join('');
}

function steps({ items }: FigureOf<'steps'>): string {
  const { at } = stack(items.length, 74);
  const paint = paintOf(0, { mark: [0] });
  return items
    .map(
      (words, row) =>
        tile(String(row + 1), { x: 40, y: at(row) }, 46, 46, paint) +
        text(words, { x: 86, y: at(row) }, { anchor: 'start', size: 32, weight: 400 }),
    )
    .join('');
}

function bars(figure: FigureOf<'bars'>): string {
  const { height, at } = stack(figure.bars.length, 72);
  const longest = Math.max(...figure.bars.map(([, value]) => value));
  return figure.bars
    .map(([label, value], row) => {
      const width = Math.max(4, (value / longest) * 400);
      const fill = figure.focus.includes(row) ? colour.focus : colour.accent;
      const y = at(row);
      return (
        text(label, { x: 220, y }, { anchor: 'end', weight: 400 }) +
        box({ x: 240, y: y - height * 0.3 }, width, height * 0.6, fill, 8) +
        text(value.toLocaleString('en-GB'), { x: 254 + width, y }, { anchor: 'start' })
      );
    })
    .join('');
}

function plot({ axes, max, dots, lines }: FigureOf<'plot'>): string {
  const place = ([x, y]: [number, number]): Point => ({
    x: 60 + (x / max[0]) * 580,
    y: 205 - (y / max[1]) * 200,
  });
  const axisStyle = { size: 24, weight: 400, fill: colour.soft } as const;
  const curves = lines.map(({ name, points }, index) => {
    const fill = index === 0 ? colour.accent : colour.focus;
    const end = place(points.at(-1) ?? [0, 0]);
    const legend = text(name, { x: end.x + 16, y: end.y }, { anchor: 'start', size: 26, fill });
    return line(points.map(place), fill, 5) + legend;
  });
  return [
    line([place([0, max[1]]), place([0, 0]), place([max[0], 0])], colour.line, 3),
    text(axes[0], { x: 350, y: 229 }, axisStyle),
    `<g transform="translate(32 105) rotate(-90)">${text(axes[1], { x: 0, y: 0 }, axisStyle)}</g>`,
    ...curves,
    ...dots.map((dot) => disc(place(dot), 9, colour.text)),
  ].join('');
}

export function drawFigure(figure: Figure): string {
  switch (figure.kind) {
    case 'cells':
      return cells(figure);
    case 'search-tree':
      return searchTree(figure);
    case 'heap':
      return heap(figure);
    case 'graph':
      return graph(figure);
    case 'code':
      return code(figure);
    case 'table':
      return table(figure);
    case 'steps':
      return steps(figure);
    case 'bars':
      return bars(figure);
    case 'plot':
      return plot(figure);
  }
}
