<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Firmday preview</title>
    <link rel="icon" href="/assets/assets/icon.svg" />
    <style>
      @font-face {
        font-family: Inter-Regular;
        src: url(/assets/assets/fonts/Inter-Regular.ttf);
      }
      @font-face {
        font-family: Inter-Medium;
        src: url(/assets/assets/fonts/Inter-Medium.ttf);
      }
      @font-face {
        font-family: Inter-SemiBold;
        src: url(/assets/assets/fonts/Inter-SemiBold.ttf);
      }
      @font-face {
        font-family: Newsreader-Medium;
        src: url(/assets/assets/fonts/Newsreader-Medium.ttf);
      }
      @font-face {
        font-family: MaterialDesignIcons;
        src: url(/assets/node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #root > p {
        margin: auto;
        font: 16px Inter-Regular, sans-serif;
      }
      /* As on a phone: fields have no outline and grow with their text, and scroll bars float. */
      input,
      textarea {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <main id="root">
      <p>Building Firmday. The first time takes about a minute.</p>
    </main>
    <script>
      // `?release` loads the optimized bundle, as the end-to-end tests and benchmarks do.
      const isRelease = new URLSearchParams(location.search).has('release');
      const script = document.createElement('script');
      script.src = `/dev/preview/index.bundle?platform=web&dev=${!isRelease}&minify=false`;
      document.body.append(script);
    </script>
  </body>
</html>
