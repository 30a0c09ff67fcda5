<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="description" content="Quran, prayer times, qibla and remembrance, offline." />
    <meta name="theme-color" content="#003527" />
    <meta name="referrer" content="no-referrer" />
    <title>Munis</title>
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #splash {
        position: fixed;
        inset: 0;
        background: #003527 url('/icon-192.png') center / 160px no-repeat;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash"></div>
    <script>
      // The first one loads the browser's locale data, which is slow. Start-up needs it for the
      // zone and the clock style, and here it is done while the app's script is still on its way.
      new Intl.DateTimeFormat();
    </script>
  </body>
</html>
