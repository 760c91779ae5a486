<!doctype html>
<html lang="zh-Hans">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self'; connect-src 'self' https: http://127.0.0.1:* http://localhost:*; script-src 'self' 'wasm-unsafe-eval'; style-src 'self' 'unsafe-inline'; img-src 'self' data:; media-src 'self' blob:"
    />
    <meta name="referrer" content="no-referrer" />
    <!-- A machine translation of the page could be taken for the law. -->
    <meta name="google" content="notranslate" />
    <meta name="theme-color" content="#F7F3EA" />
    <meta name="description" content="China's Civil Code in Chinese and English, offline." />
    <title>民法典 · Civil Code</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <link rel="stylesheet" href="./page.css" />
    <script type="module" src="./main.ts"></script>
  </head>
  <body>
    <div id="root">
      <main class="splash">
        <h1><span lang="zh">民法典</span><span lang="en">Civil Code</span></h1>
        <p class="slow">
          <span lang="zh">正在加载，如无反应请<a href="">重试</a>。</span>
          <span lang="en">Loading. If nothing happens, <a href="">try again</a>.</span>
        </p>
        <p class="broken" role="alert">
          <span lang="zh">未能加载应用。请检查网络后<a href="">重试</a>。</span>
          <span lang="en"
            >The app did not load. Check the connection, and <a href="">try again</a>.</span
          >
        </p>
      </main>
    </div>
  </body>
</html>
