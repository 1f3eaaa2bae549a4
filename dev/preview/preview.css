@font-face {
  font-family: Pretendard-Regular;
  src: url('~pretendard/dist/web/static/woff2/Pretendard-Regular.woff2');
}
@font-face {
  font-family: Pretendard-Medium;
  src: url('~pretendard/dist/web/static/woff2/Pretendard-Medium.woff2');
}
@font-face {
  font-family: Pretendard-SemiBold;
  src: url('~pretendard/dist/web/static/woff2/Pretendard-SemiBold.woff2');
}
@font-face {
  font-family: Pretendard-Bold;
  src: url('~pretendard/dist/web/static/woff2/Pretendard-Bold.woff2');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  font-family: Pretendard-Regular, sans-serif;
  overflow: hidden;
  word-break: keep-all;
  -webkit-tap-highlight-color: transparent;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

input {
  outline: none;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 1;
  color: #fff;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 0 28px auto 40px;
  display: flex;
  align-items: center;
  gap: 5px;
  height: 47px;
  font-family: Pretendard-SemiBold;
}

.status-bar time {
  flex: 1;
}

.home-indicator {
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.workbench {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  color: #172036;
  background: #dde0e8;
}

.phone {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 10px solid #11151f;
  border-radius: 54px;
  background: #fff;
}

.controls {
  display: grid;
  gap: 10px;
  width: 270px;
  padding: 24px;
  border-radius: 22px;
  background: #fff;
  font-size: 14px;
}

.controls h1 {
  margin: 0;
  font: 22px Pretendard-Bold;
}

.controls p {
  margin: 0 0 8px;
  color: #5f6675;
  line-height: 1.5;
}

.controls label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.controls select {
  width: 160px;
  padding: 8px;
  border: 1px solid #e6e8ec;
  border-radius: 10px;
  background: #f4f5f7;
  font: inherit;
}
