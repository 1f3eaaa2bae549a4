/* Fonts, the app's color tokens, and element defaults. */
@font-face {
  font-family: Pretendard;
  font-weight: 400;
  font-display: swap;
  src: url('../fonts/Pretendard-Regular.subset.woff2');
}
@font-face {
  font-family: Pretendard;
  font-weight: 500;
  font-display: swap;
  src: url('../fonts/Pretendard-Medium.subset.woff2');
}
@font-face {
  font-family: Pretendard;
  font-weight: 600;
  font-display: swap;
  src: url('../fonts/Pretendard-SemiBold.subset.woff2');
}
@font-face {
  font-family: Pretendard;
  font-weight: 700;
  font-display: swap;
  src: url('../fonts/Pretendard-Bold.subset.woff2');
}

:root {
  color-scheme: light dark;
  --foreground: light-dark(#172036, #f1f3f8);
  --secondary: light-dark(#5f6675, #a6aebf);
  --page: light-dark(#f4f5f7, #11151f);
  --surface: light-dark(#ffffff, #191f2c);
  --muted: light-dark(#f4f5f7, #212838);
  --fill: light-dark(#edeff4, #2a3245);
  --border: light-dark(#e6e8ec, #2b3345);
  --outline: light-dark(#cdd1d9, #4a546b);
  --danger: light-dark(#d22b3a, #ff7f88);
  --accent: var(--foreground);
  --tint: var(--fill);
}

/* Color means project type. These classes set it for the components inside them. */
.transport {
  --accent: light-dark(#1a64de, #74aaff);
  --tint: light-dark(#e9f1fe, #172a4a);
}
.jobs {
  --accent: light-dark(#ad5500, #f2a654);
  --tint: light-dark(#fdf1e2, #382715);
}
.infra {
  --accent: light-dark(#087a53, #4fd0a0);
  --tint: light-dark(#e4f5ee, #12332a);
}
.housing {
  --accent: light-dark(#a63bb8, #dd92ec);
  --tint: light-dark(#f7ebfa, #35203d);
}
.danger {
  --accent: var(--danger);
  --tint: light-dark(#fef3f4, #3a1c22);
}

* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}
html {
  scroll-padding-block: 24px 120px;
  /* The action bar is inside that padding, so typing in it would scroll the page. */
  &:has(.action-bar :focus) {
    scroll-padding-bottom: 0;
  }
}
body {
  background: var(--page);
  color: var(--foreground);
  font:
    15px/1.5 Pretendard,
    sans-serif;
  letter-spacing: -0.02em;
  overflow-wrap: anywhere;
  word-break: keep-all;
}
h1 {
  font-size: 24px;
  line-height: 32px;
}
h2 {
  font-size: 18px;
}
strong {
  font-weight: 600;
}
small {
  display: block;
  color: var(--secondary);
  font-size: 13px;
  font-weight: 400;
}
a {
  color: inherit;
  text-decoration: none;
}
button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
  letter-spacing: inherit;
}
button,
summary {
  cursor: pointer;
}
summary {
  color: var(--secondary);
  font-weight: 500;
}
details[open] > summary {
  margin-bottom: 12px;
}
:focus-visible {
  outline: 2px solid var(--foreground);
  outline-offset: 2px;
}
[hidden] {
  display: none !important;
}
.icon {
  flex: none;
}
.secondary {
  color: var(--secondary);
}
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  opacity: 0;
}
