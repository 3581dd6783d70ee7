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
      /* The app's own fonts, so that the browser finds them while it waits for the script. */
      #splash {
        margin: auto;
        color: white;
        font:
          700 21px -apple-system,
          BlinkMacSystemFont,
          'Segoe UI',
          Roboto,
          Helvetica,
          Arial,
          sans-serif;
      }
    </style>
  </head>
  <body>
    <noscript>Quran Audio needs JavaScript.</noscript>
    <main id="root"><p id="splash">Quran Audio</p></main>
  </body>
</html>
