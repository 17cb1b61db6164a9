<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="referrer" content="no-referrer" />
    <title>Margent</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #1b1a18;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-color: #80786c80 transparent;
      }
      :focus-visible {
        outline: 2px solid #e0654a;
        outline-offset: -2px;
      }
      [role='searchbox']:focus-visible {
        outline: 0;
      }
    </style>
  </head>
  <body>
    <noscript>Margent needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
