import type * as Native from './html-view';

// Never add allow-scripts. The shared origin lets the service worker serve the fonts offline.
const SANDBOX = 'allow-same-origin allow-popups allow-popups-to-escape-sandbox';
const FILL = { flex: 1, width: '100%', minHeight: 0, border: 0 } as const;

export const HtmlView: typeof Native.HtmlView = ({ page, label }) => (
  // A new frame for each page, since changing one's document adds a step to the browser's history.
  <iframe
    key={page}
    title={label}
    sandbox={SANDBOX}
    srcDoc={page.replace('</head>', '<base target="_blank"></head>')}
    style={FILL}
  />
);
