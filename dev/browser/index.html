<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Toothline preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./frame.css" />
  </head>
  <body>
    <iframe id="phone" title="Toothline" allow="camera; autoplay"></iframe>
    <aside id="controls"></aside>
    <script>
      document.getElementById('phone').src = `./phone.html${location.search}`;
    </script>
  </body>
</html>
