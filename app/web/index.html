<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="theme-color" content="#226854" />
    <title>Team Case</title>
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="icon" href="/app/icon.svg" type="image/svg+xml" />
    <!-- bundle -->
  </head>
  <body>
    <noscript>Team Case needs JavaScript. Turn it on in your browser's settings, then reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
