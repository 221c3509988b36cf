<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <link rel="icon" href="/favicon.png" />
    <title>Proteinary</title>
    <style>
      html {
        height: 100%;
        overflow: hidden;
        background: #dbe5df;
      }
      /* The transform keeps sheets, which are fixed, inside the phone frame. */
      body {
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        background: #f7faf8;
        transform: translate(0);
        box-shadow: 0 0 40px #0f172a22;
      }
      #root {
        display: flex;
        height: 100%;
        overflow: hidden;
      }
      /* As on a phone, a covered screen or tab keeps its layout and takes no focus.
         With display: none, a list would measure nothing and lose its place. */
      #root
        [aria-hidden='true']:is(
          [style*='display: none'],
          [style*='z-index: -1']
        ) {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
