<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dosewarden</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <main id="phone" aria-label="Phone"></main>
    <aside id="panel" aria-label="Control panel"></aside>
    <script type="module" src="./main.js"></script>
  </body>
</html>
