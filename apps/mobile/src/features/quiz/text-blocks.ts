export interface Span {
  text: string;
  code: boolean;
}

export type Block = { kind: 'prose'; spans: Span[] } | { kind: 'code'; text: string };

// A fence stands on a line of its own; the opening one may name a language.
const OPENING_FENCE = /^(`{3,})\s*[\w+#.-]*$/;

/** As in Markdown, code ends at the next run of as many backticks. A lone one stays as text. */
function spansOfLine(line: string): Span[] {
  const pieces = line.split(/(`+)/);
  const spans: Span[] = [];
  for (let at = 0; at < pieces.length; at += 1) {
    const piece = pieces[at] ?? '';
    const end = piece.startsWith('`') ? pieces.indexOf(piece, at + 1) : -1;
    if (end < 0) {
      spans.push({ text: piece, code: false });
      continue;
    }
    const code = pieces.slice(at + 1, end).join('');
    spans.push({ text: piece.length > 1 ? code.trim() : code, code: true });
    at = end;
  }
  return spans;
}

function spansOf(prose: string): Span[] {
  const joined: Span[] = [];
  for (const span of prose.split(/(\n)/).flatMap(spansOfLine)) {
    const last = joined.at(-1);
    if (last && !last.code && !span.code) last.text += span.text;
    else if (span.text !== '') joined.push(span);
  }
  return joined;
}

/** Splits a question's text into prose and code. Only backticks have a meaning: the rest is kept. */
export function blocksOf(text: string): Block[] {
  const blocks: Block[] = [];
  let lines: string[] = [];
  let fence: string | undefined;

  const endBlock = (): void => {
    const first = lines.findIndex((line) => line.trim() !== '');
    const body = lines.slice(first).join('\n').trimEnd();
    lines = [];
    if (first < 0) return;
    blocks.push(fence ? { kind: 'code', text: body } : { kind: 'prose', spans: spansOf(body) });
  };

  for (const line of text.split(/\r\n?|\n/)) {
    const opened = fence ? undefined : OPENING_FENCE.exec(line.trim())?.[1];
    if (opened || line.trim() === fence) {
      endBlock();
      fence = opened;
    } else {
      lines.push(line);
    }
  }
  endBlock();
  return blocks;
}

/** A text on one line, for a row of a list. */
export interface Preview {
  title: string;
  /** Tells apart the many questions that only ask "What is the output?". May be empty. */
  code: string;
}

export function previewOf(text: string): Preview {
  const prose: string[] = [];
  const code: string[] = [];
  for (const block of blocksOf(text)) {
    if (block.kind === 'code') code.push(block.text);
    else prose.push(block.spans.map((span) => span.text).join(''));
  }
  const oneLine = (parts: string[]): string => parts.join(' ').replace(/\s+/g, ' ').trim();
  if (prose.length === 0) return { title: oneLine(code), code: '' };
  return { title: oneLine(prose), code: oneLine(code) };
}
