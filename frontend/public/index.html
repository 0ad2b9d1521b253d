<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Crewstamp</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      /* Keeps the focus ring visible inside containers that clip their content. */
      #root :focus-visible {
        outline-offset: -2px;
      }
      /* Material's state layer for a pressed control. */
      :is(button, [role='radio'], [role='checkbox'], [role='switch']):not([aria-disabled]):active {
        background-image: linear-gradient(rgb(128 128 128 / 25%) 0 0);
      }
      /* A dialog draws its own backdrop. */
      dialog::backdrop {
        display: none;
      }
      /* A multiline field grows with its text, as it does on phones. */
      textarea {
        field-sizing: content;
      }
      /* Hyphenates long words in headings and picker fields. The limit spares short words. */
      @supports (hyphenate-limit-chars: 1) {
        [role='heading'],
        [aria-haspopup] {
          hyphens: auto;
          hyphenate-limit-chars: 18 5;
        }
      }
      /* The splash screen, shown until the script renders. */
      #root:empty {
        align-items: center;
        justify-content: center;
        background: #0072ae;
      }
      #root:empty::after {
        content: 'Crewstamp';
        color: #ffffff;
        font:
          700 28px system-ui,
          sans-serif;
      }
      @media (prefers-color-scheme: dark) {
        #root:empty {
          background: #004b74;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use Crewstamp.</noscript>
    <div id="root"></div>
  </body>
</html>
