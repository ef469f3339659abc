<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Lectern</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f8fafc;
        -webkit-font-smoothing: antialiased;
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
      }
      /* A covered screen keeps its layout: lists would measure 0 px rows and lose their place. */
      #root [inert] {
        display: flex !important;
        visibility: hidden;
      }
      [data-pressable] {
        touch-action: manipulation;
      }
      [data-pressable]:active {
        opacity: 0.65;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0b1220;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Lectern needs JavaScript. Turn it on and reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
