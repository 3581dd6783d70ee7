<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Quran Audio</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #009193;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Quran Audio needs JavaScript.</noscript>
    <main id="root"></main>
  </body>
</html>
