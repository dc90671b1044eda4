<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Bandstand</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/full-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      /* The phone's splash screen, until the app paints its theme over it. */
      html {
        background: #0a1415;
      }
      #root:empty {
        background: url(/icons/mark.png) center / 160px no-repeat;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      noscript {
        position: absolute;
        inset: auto 0 25%;
        color: #f4f0e4;
        font-family: sans-serif;
        text-align: center;
      }
    </style>
    <script src="/register-worker.js" defer></script>
  </head>
  <body>
    <noscript>Bandstand needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
