<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Corsia</title>
    <link rel="icon" href="./favicon.svg" />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./app/app.css" />
  </head>
  <body>
    <div id="root"></div>
    <div class="system-bar status-bar"></div>
    <div class="system-bar home-indicator"></div>
    <script type="module" src="./app/main.tsx"></script>
  </body>
</html>
