.desk,
.notice {
  color-scheme: light dark;
  font:
    13px/1.4 system-ui,
    sans-serif;
  color: light-dark(#171717, #f5f5f5);
  background: light-dark(#dde2ea, #0a0a0b);
}

/* It waits a moment, since a reload also has to wait its turn. */
.notice {
  position: fixed;
  inset: 0;
  display: grid;
  place-content: center;
  margin: 0;
  padding: 32px;
  font-size: 16px;
  animation: appear 0s 0.7s backwards;
}

@keyframes appear {
  from {
    visibility: hidden;
  }
}

.desk {
  display: flex;
  flex: 1;
  gap: 28px;
  align-items: center;
  justify-content: center;
}

.handset,
.panel {
  height: min(844px, 100vh - 32px);
}

.handset {
  position: relative;
  width: 390px;
  overflow: hidden;
  border-radius: 24px;
  box-shadow:
    0 0 0 6px light-dark(#1f1f22, #3a3a3e),
    0 18px 48px #0004;
}

.handset > * {
  position: absolute;
  width: 100%;
  height: 100%;
  border: 0;
}

.handset .home {
  font: inherit;
  color: #fff;
  cursor: pointer;
  background: linear-gradient(#16265c, #5b3b8c);
}

.panel,
.panel section {
  display: flex;
  flex-direction: column;
  gap: 6px;
}

.panel {
  gap: 10px;
  width: 340px;
  overflow-y: auto;
}

.panel section {
  padding: 12px 14px;
  border-radius: 15px;
  background: light-dark(#fff, #1f1f22);
}

.panel :is(h1, h2, p) {
  margin: 0;
  overflow-wrap: anywhere;
}

.panel h1 {
  font-size: 16px;
}

.panel :is(h2, p) {
  font-size: 12px;
  color: light-dark(#525252, #c4c4c8);
}

.panel :is(label, .row) {
  display: flex;
  gap: 6px;
  align-items: center;
  justify-content: space-between;
}

.panel :is(button, select, input) {
  box-sizing: border-box;
  min-width: 0;
  min-height: 30px;
  padding: 4px 10px;
  border: 0;
  border-radius: 9px;
  font: inherit;
  color: inherit;
  background: light-dark(#f0f2f5, #2c2c2e);
}

.panel select {
  width: 140px;
}

.panel input[name='size'] {
  flex: 0 0 52px;
}

.panel button {
  flex: 1 0 auto;
  font-weight: 600;
  color: light-dark(#0061cb, #5ac8fa);
  cursor: pointer;
}

.panel button:is(:active, :disabled) {
  opacity: 0.6;
}

.panel .notification {
  display: grid;
  font-weight: 400;
  color: inherit;
  text-align: start;
}

@media (width < 800px) {
  .handset {
    width: 100vw;
    height: 100vh;
    border-radius: 0;
  }

  .panel {
    display: none;
  }
}

/* Yoga's defaults for text, which react-native-web applies only to views. */
[dir='auto'] {
  flex-shrink: 0;
  min-width: 0;
}
