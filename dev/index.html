<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, minimum-scale=1" />
    <title>Deckle</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./browser/preview.css" />
  </head>
  <body>
    <main id="phone"></main>
    <aside id="panel" aria-label="Preview tools"></aside>
    <script type="module" src="./browser/index.js"></script>
  </body>
</html>
