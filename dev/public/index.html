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
         With display: none, a list would measure nothing and lose its scroll offset. */
      #root [aria-hidden='true'][style*='display: none'],
      #root [style*='z-index: -1'] > [aria-hidden='true'] {
        display: flex !important;
        visibility: hidden;
      }
      /* The body is the phone frame, so left: 100% is outside it. */
      #switch-panel {
        position: absolute;
        top: 0;
        left: 100%;
        box-sizing: border-box;
        width: 200px;
        margin: 16px;
        padding: 14px;
        border-radius: 12px;
        font:
          14px/1.4 system-ui,
          sans-serif;
        color: #0f172a;
        background: #fff;
        accent-color: #047857;
        fieldset {
          margin: 0 0 8px;
          padding: 0;
          border: 0;
        }
        legend {
          padding: 0;
          font-weight: 600;
        }
        p {
          margin: 0 0 8px;
          color: #475569;
        }
        label {
          display: block;
          padding: 5px 0;
          cursor: pointer;
        }
        button {
          width: 100%;
          margin-top: 6px;
          padding: 5px;
          font: inherit;
        }
      }
      @media (width < 900px) {
        #switch-panel {
          display: none;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <!-- nutrition/switchPanel.ts handles these controls. -->
    <aside id="switch-panel">
      <fieldset>
        <legend>Nutrition source</legend>
        <p id="source-name"></p>
        <label>
          <input type="radio" name="source" value="normal" checked /> Normal
        </label>
        <label>
          <input type="radio" name="source" value="slow" /> Slow (over 10 s)
        </label>
        <label>
          <input type="radio" name="source" value="offline" /> Offline
        </label>
        <label>
          <input type="radio" name="source" value="error" /> HTTP error (500)
        </label>
        <label>
          <input type="radio" name="source" value="429" /> Rate limited (429)
        </label>
      </fieldset>
      <p>A fresh cache entry is used without a request.</p>
      <button id="expire-cache">Expire the cache</button>
      <button id="empty-cache">Empty the cache</button>
    </aside>
  </body>
</html>
