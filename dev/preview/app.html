<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Clinch</title>
    <link rel="icon" href="data:,">
    <link rel="stylesheet" href="./fonts.css">
    <style>
      html, body, #app { height: 100%; margin: 0; overflow: hidden; }
      #app { display: flex; }
      /* A phone draws no scroll bar track and no focus ring around a text input. */
      * { scrollbar-width: none; }
      input, textarea { outline: none; }
    </style>
  </head>
  <body>
    <main id="app"></main>
    <script type="module" src="./app.js"></script>
  </body>
</html>
