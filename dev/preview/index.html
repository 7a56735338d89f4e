<!doctype html>
<html lang="zh-CN">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>住行记 Zhuxing</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: 'Manrope';
        font-weight: 500;
        src: url('/fonts/Manrope-Medium.ttf');
      }
      @font-face {
        font-family: 'Manrope';
        font-weight: 600;
        src: url('/fonts/Manrope-SemiBold.ttf');
      }
      @font-face {
        font-family: 'Manrope';
        font-weight: 700;
        src: url('/fonts/Manrope-Bold.ttf');
      }
      @font-face {
        font-family: 'Manrope';
        font-weight: 800;
        src: url('/fonts/Manrope-ExtraBold.ttf');
      }
      @font-face {
        font-family: 'JetBrains Mono';
        font-weight: 500;
        src: url('/fonts/JetBrainsMono-Medium.ttf');
      }
      @font-face {
        font-family: 'JetBrains Mono';
        font-weight: 700;
        src: url('/fonts/JetBrainsMono-Bold.ttf');
      }
      html {
        height: 100%;
        background: #1c1f28;
        color-scheme: dark;
        overflow: clip;
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      /* The body is the phone. Its transform confines modals, which are fixed and attached to it. */
      body {
        height: 100%;
        margin: 0;
        overflow: clip;
        background: #08090c;
        transform: translateZ(0);
      }
      #app {
        display: flex;
        height: 100%;
      }
      /* The navigator hides a covered screen with display: none, and a list without a size mounts every row. */
      #app [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* An inactive tab only sits behind the active one. */
      #app [style*='z-index: -1'] {
        visibility: hidden;
      }
      #panel {
        display: none;
      }
      @media (min-width: 760px) {
        html {
          display: flex;
          align-items: center;
          justify-content: center;
          gap: 32px;
        }
        body {
          width: 390px;
          height: min(844px, 96vh);
          border-radius: 28px;
        }
        #panel {
          display: grid;
          gap: 10px;
          width: 260px;
          color: #f6f7fb;
          font:
            500 14px Manrope,
            sans-serif;
          overflow-wrap: anywhere;
        }
        #panel button,
        #panel input:not([type='checkbox']) {
          padding: 8px 12px;
          border: 1px solid #ffffff24;
          border-radius: 10px;
          background: #13151b;
          color: inherit;
          font: inherit;
        }
      }
    </style>
  </head>
  <body>
    <div id="app"></div>
    <script>
      // React's development build is several times slower on a long list, so it is opt-in: /?dev
      const isDev = new URLSearchParams(location.search).has('dev');
      const src = `/dev/preview/main.bundle?platform=web&dev=${isDev}&minify=false`;
      document.body.append(Object.assign(document.createElement('script'), { src }));
    </script>
  </body>
</html>
