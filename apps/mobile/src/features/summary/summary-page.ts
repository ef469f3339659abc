import type { PageFonts } from '@/platform/html-view-fonts';
import type { Theme } from '@/ui';
import { mathStyles } from './math-styles';

export interface PageLook {
  theme: Theme;
  /** 1 as a rule, 2 at 200%. */
  textScale: number;
  fonts: PageFonts;
}

const TEXT_POINTS = 16;

// The server sanitised the summary. This holds even if something slipped through.
const POLICY =
  "default-src 'none'; img-src data:; style-src 'unsafe-inline'; font-src 'self' data:; form-action 'none'";

function fontFace(family: string, weight: number, address: string | undefined): string {
  if (address === undefined) return '';
  return `@font-face { font-family: '${family}'; font-weight: ${weight}; font-display: swap; src: url("${address}"); }`;
}

/** Shades an edge while there is more beyond it, since phones hide their scroll bars. */
function scrollHint(ground: string, shade: string): string {
  const edges = ['left', 'right'].flatMap((edge) => {
    const towards = edge === 'left' ? 'right' : 'left';
    return [
      `linear-gradient(to ${towards}, ${ground} 50%, transparent) ${edge} / 28px 100% no-repeat local`,
      `linear-gradient(to ${towards}, ${shade}, transparent) ${edge} / 10px 100% no-repeat scroll`,
    ];
  });
  return `background: ${edges.join(', ')}, ${ground};`;
}

function styleSheet({ theme: { scheme, colors, tints }, textScale, fonts }: PageLook): string {
  const shade = `${colors.outline}80`;
  return `
${fontFace('Inter', 400, fonts.regular)}
${fontFace('Inter', 600, fonts.semibold)}
${fontFace('STIX Two Math', 400, fonts.math)}
* { box-sizing: border-box; }
html {
  color-scheme: ${scheme};
  background: ${colors.card};
  color: ${colors.text};
  font: ${TEXT_POINTS * textScale}px/1.55 Inter, system-ui, sans-serif;
  -webkit-text-size-adjust: none;
  text-size-adjust: none;
}
body { margin: 0; padding: 16px 16px 24px; overflow-wrap: break-word; }
h1, h2, h3, h4, h5, h6 { margin: 1.3em 0 0.45em; font-size: 1rem; font-weight: 600; line-height: 1.3; }
h1 { font-size: 1.25rem; }
h2 { font-size: 1.1rem; }
p, ul, ol, dl, figure, blockquote, pre, details, .scroll { margin: 0.7em 0; }
:is(body, td, th, li, blockquote) > :first-child, body > :first-child > :first-child { margin-top: 0; }
:is(td, th, blockquote) > :last-child { margin-bottom: 0; }
b, strong, th, dt, summary { font-weight: 600; }
ul, ol { padding-inline-start: 1.5em; }
li { margin: 0.3em 0; }
dd { margin: 0.1em 0 0.6em; margin-inline-start: 1em; }
a { color: ${colors.brand}; text-underline-offset: 0.15em; }
hr { margin: 1.3em 0; border: 0; border-top: 1px solid ${colors.border}; }
mark { background: ${tints.due.fill}; color: ${tints.due.ink}; }
blockquote { padding-inline-start: 14px; border-inline-start: 3px solid ${colors.accent}; }
summary { padding: 10px 0; cursor: pointer; }
figcaption, caption { margin: 0.4em 0; color: ${colors.muted}; font-size: 0.875rem; text-align: start; }
/* Diagrams are drawn for white paper, and often have no ground of their own. */
img { max-width: 100%; height: auto; border-radius: 8px; background: #fff; vertical-align: middle; }
pre, code, kbd, samp { font: 0.875em/1.5 ui-monospace, Menlo, monospace; }
pre, code, kbd { background: ${tints.neutral.fill}; }
code, kbd { padding: 0.1em 0.3em; border-radius: 6px; }
pre { padding: 12px; border-radius: 12px; overflow-x: auto; tab-size: 4; }
pre code { padding: 0; font: inherit; }
.scroll { overflow-x: auto; }
.scroll, .formula.long, .formula.display { ${scrollHint(colors.card, shade)} }
pre { ${scrollHint(tints.neutral.fill, shade)} }
table { min-width: 100%; border-collapse: collapse; font-size: 0.9rem; }
th, td { padding: 8px 10px; border-bottom: 1px solid ${colors.border}; text-align: start; vertical-align: top; }
th { background: ${tints.neutral.fill}; }
tr:last-child > td { border-bottom: 0; }
td.prose { min-width: 16em; }
td .formula { max-width: none; }
.embed {
  display: block;
  margin: 0.7em 0;
  padding: 12px 14px;
  border-radius: 12px;
  background: ${tints.neutral.fill};
  color: ${tints.neutral.ink};
  font-size: 0.9rem;
}
a.embed, a .embed { background: ${tints.brand.fill}; color: ${tints.brand.ink}; font-weight: 600; }
${mathStyles}`;
}

/** A whole document in the app's look around a summary that the server has sanitised. */
export function buildSummaryPage(summaryHtml: string, look: PageLook): string {
  return `<!doctype html>
<html><head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="referrer" content="no-referrer">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<title>Class summary</title>
<style>${styleSheet(look)}</style>
</head><body>${summaryHtml}</body></html>`;
}
