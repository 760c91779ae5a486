@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
  font-display: block;
}
.icon {
  font: 400 1em Ionicons;
  user-select: none;
}

/* The app sets these from its theme once it runs. */
:root {
  --paper: #f7f3ea;
  --accent: #a3271f;
}
@media (prefers-color-scheme: dark) {
  :root:not([data-theme='light']) {
    --paper: #171513;
    --accent: #f09485;
  }
}
:root[data-theme='dark'] {
  --paper: #171513;
  --accent: #f09485;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  overscroll-behavior: none;
  background: var(--paper);
}
#root {
  display: flex;
  flex-direction: column;
}

/* A screen of the stack. A covered one keeps its layout and its scroll, and costs nothing. */
.screen {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  background: var(--paper);
  contain: strict;
}
.screen[inert] {
  content-visibility: hidden;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}
/* A second ring inside it, for a button on the accent's own colour or on a toast. */
button:focus-visible {
  box-shadow: inset 0 0 0 4px var(--paper);
}
/* Focus that the app gave to a whole page, so that the arrow keys scroll it. */
[data-quiet-focus]:focus-visible {
  outline: none;
}

::selection {
  background: var(--selection);
}
/* A selection stays in the language that it began in. */
[data-selecting='zh'] [data-law-lang='en'],
[data-selecting='en'] [data-law-lang='zh'] {
  user-select: none;
}
[data-law-lang] a {
  text-decoration-thickness: 1px;
  text-underline-offset: 0.25em;
}

.splash {
  margin: auto;
  color: var(--accent);
  text-align: center;
  font: 14px/1.6 system-ui;
}
.splash h1 {
  font: 700 34px/1.8 serif;
  letter-spacing: 6px;
}
.splash a {
  color: inherit;
}
:root:lang(zh) .splash [lang='en'],
:root:lang(en) .splash [lang='zh'],
:root:not([data-broken]) .splash .broken,
:root[data-broken] .splash .slow {
  display: none;
}
.splash h1 [lang='en'] {
  letter-spacing: 0;
}
/* Only a slow download needs the words. */
.splash .slow {
  animation: appear 0s 3s backwards;
}
@keyframes appear {
  from {
    visibility: hidden;
  }
}
