<!doctype html>
<html lang="en-AU">
  <head>
    <meta charset="utf-8" />
    <title>Saltbush preview</title>
    <style>
      :root {
        color-scheme: light dark;
      }
      body {
        display: grid;
        place-items: center;
        height: 100vh;
        margin: 0;
        background: light-dark(#f4e9d7, #2a221d);
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 56px);
        border: 10px solid #1c1714;
        border-radius: 36px;
        box-shadow: 0 24px 60px rgb(28 23 20 / 30%);
      }
    </style>
  </head>
  <body>
    <iframe src="/" title="Saltbush" allow="geolocation; clipboard-write; web-share"></iframe>
  </body>
</html>
