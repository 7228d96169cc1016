<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <title>Ekraah preview</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: 'Inter Variable';
        font-weight: 100 900;
        src: url('/inter.woff2');
      }
      /* For the map's captions. The app loads the Devanagari face. */
      :root {
        --font-family: 'Inter Variable', 'NotoSansDevanagari_600SemiBold', sans-serif;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        margin: 0;
      }
      #root {
        display: flex;
      }
      /* A covered screen keeps its layout, as on a phone. Otherwise FlashList measures its rows
         as zero high and mounts all of them. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* Appears only while Metro keeps the page waiting. */
      .build-status {
        margin: auto;
        font: 15px 'Inter Variable';
        animation: reveal 0s 3s backwards;
      }
      @keyframes reveal {
        from {
          visibility: hidden;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"><p class="build-status">Building the app…</p></div>
  </body>
</html>
