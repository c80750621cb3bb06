<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="/src/assets/icon.svg" />
    <title>Sumikurabe preview</title>
  </head>
  <body>
    <div id="phone">
      <header id="preview-label">Sample data</header>
      <main id="root"></main>
    </div>
    <dialog id="share-dialog" aria-label="Shared text">
      <pre tabindex="0"></pre>
      <form method="dialog"><button>Dismiss</button></form>
    </dialog>
    <script type="module" src="/dev/main.tsx"></script>
  </body>
</html>
