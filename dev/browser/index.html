<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Rental Fleet</title>
    <style>
      html, body, main { height: 100%; margin: 0; }
      main { display: flex; flex-direction: column; }
      * { scrollbar-width: none; }
      /* On a phone, only inputs and `selectable` text can be selected. */
      body { user-select: none; }
      /* On a phone, an input is as wide and as tall as its text. */
      input, textarea { field-sizing: content; }
      /* A covered screen keeps its size, as on a phone. With no height, every row of a list would count as in sight. */
      /* biome-ignore lint/complexity/noImportantStyles: the navigator sets `display` inline */
      [aria-hidden="true"][style*="display: none"] { display: flex !important; content-visibility: hidden; }
      /* Nor does a phone draw the tabs behind the current one. */
      [style*="z-index: -1"] { content-visibility: hidden; }
      /* The native animation driver moves a view without redrawing it. */
      [style*="translateX"] { will-change: transform; }
      @media (min-width: 600px) {
        html { display: flex; align-items: center; justify-content: center; overflow: hidden; background: light-dark(#c9d0cc, #2b3330); }
        /* The transform keeps sheets, which are fixed, inside the frame. */
        body { width: 390px; height: min(844px, 100vh - 32px); overflow: hidden; border-radius: 36px; transform: translateZ(0); box-shadow: 0 12px 48px #0004; }
      }
    </style>
  </head>
  <body>
    <main></main>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
