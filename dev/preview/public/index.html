<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, minimum-scale=1, viewport-fit=cover"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Aplomb</title>
    <link rel="stylesheet" href="/page.css" />
    <link rel="stylesheet" href="/system-dialog.css" />
    <link rel="icon" href="/logo.svg" />
    <script defer src="/vendor.js"></script>
    <script defer src="/main.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
