.stage {
  display: flex;
  flex: 1;
  min-width: 0;
  color-scheme: light dark;
  color: CanvasText;
  background: Canvas;
  font:
    14px system-ui,
    sans-serif;
}
.phone {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow: clip;
}
.phone > p {
  margin: auto;
  padding: 32px;
  text-align: center;
}
.wide {
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: light-dark(#e4e4ec, #17171c);
}
.wide .phone {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 24px);
  border-radius: 28px;
  box-shadow: 0 0 0 6px #3a3a44;
}
.panel {
  display: grid;
  gap: 10px;
  width: 260px;
}
.panel h2 {
  margin: 8px 0 0;
  font-size: 16px;
}
.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.panel select {
  min-width: 140px;
  padding: 6px;
  font: inherit;
}
.panel pre {
  margin: 0;
  white-space: pre-wrap;
}
::selection {
  background: #7dd3a866;
}
.placeholder {
  height: 50px;
  border: 0;
  color: light-dark(#5c5c66, #aba7b5);
  background: light-dark(#dcdce4, #2c2c38);
  font: 13px InstrumentSans_400Regular;
}
/* On a phone, a screen that is out of view keeps its layout. Without one, a list draws every row. */
.phone [aria-hidden='true'][style*='display: none;'],
.phone [style*='z-index: -1;'] > [aria-hidden='true'] {
  display: flex !important;
  content-visibility: hidden;
}
/* A swipe past the end of a graph must not take the browser back a page. */
html,
body {
  overscroll-behavior: none;
}
