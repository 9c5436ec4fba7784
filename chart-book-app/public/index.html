<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Shedbook</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-512.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #0a0e17;
        color: #fff;
        color-scheme: dark;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Shedbook needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
