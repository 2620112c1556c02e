<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Dog Life</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #faf5ec;
        word-break: keep-all;
      }
      #root {
        display: flex;
      }
      /*
       * A covered screen or tab is neither drawn nor reached by the keyboard, but keeps its layout.
       * Without one, its list measures nothing and draws every row.
       */
      #root div[aria-hidden='true'][style*='display: none'],
      #root div[style*='z-index: -1'] > div[aria-hidden='true'] {
        display: flex !important;
        content-visibility: hidden;
        pointer-events: none;
      }
      :focus-visible {
        outline-color: light-dark(#ad4519, #f0965f);
      }
      [role='article'] {
        contain: content;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #191512;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Dog Life needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
