<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Takelumi</title>
    <link rel="icon" href="/favicon.svg" />
    <style>
      html {
        height: 100%;
        overflow: hidden;
        color-scheme: light dark;
      }
      body {
        height: 100%;
        margin: 0;
        overflow: clip;
        background: light-dark(#fff9f5, #17110d);
      }
      #root {
        display: flex;
        height: 100%;
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }

      /* A phone's header insets its buttons; the browser's header does not. */
      [data-testid='header-actions'] {
        margin-right: 16px;
      }
      div:has(+ div > [data-testid='header-actions']) > h1 {
        padding-right: 16px;
      }

      /* A phone draws its own switch. This gives react-native-web's track and thumb that shape. */
      div:has(> input[role='switch']) {
        width: 50px !important;
        height: 30px !important;

        > :nth-child(1) {
          height: 100% !important;
          border-radius: 15px !important;
        }
        > :nth-child(2) {
          width: 24px !important;
          height: 24px !important;
          margin: 3px !important;
          background: white !important;
        }
        &:has(:checked) > :nth-child(2) {
          margin-inline-start: -27px !important;
          background: var(--role-on-accent) !important;
        }
      }

      @media (min-width: 600px) {
        html {
          display: grid;
          place-items: center;
          background: light-dark(#e6dcd3, #0b0806);
        }
        body {
          width: 393px;
          height: min(852px, 100vh - 32px);
          border-radius: 28px;
          box-shadow:
            0 0 0 1px light-dark(#231a141f, #f4e3d724),
            0 16px 48px #231a1433;
          /* A transform makes the body the containing block of fixed-position modals. */
          transform: translate(0);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
