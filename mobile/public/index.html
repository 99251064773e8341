<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="only light" />
    <meta name="theme-color" content="#173B6C" />
    <title>Park Guide</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #0f2949;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Park Guide needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
