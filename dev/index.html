<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Hourtag preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview/app.css" />
    <link rel="stylesheet" href="./preview/frame.css" />
    <link rel="stylesheet" href="./controls/controls.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="system-bars" aria-hidden="true">9:41</div>
    <div id="frame" hidden>
      <div id="phone"><iframe title="Hourtag"></iframe></div>
      <aside id="controls" aria-label="Preview controls"></aside>
    </div>
    <script type="module" src="./index.ts"></script>
  </body>
</html>
