/* In a narrow window the app fills the viewport, and the control panel is below it. */
:root {
  color-scheme: light dark;
  scrollbar-width: none;
}
body {
  margin: 0;
  background: light-dark(#d9d6de, #08070a);
  color: light-dark(#211e29, #f7f5fa);
  font:
    13px/1.4 system-ui,
    sans-serif;
}
#root {
  position: relative;
  display: flex;
  height: 100dvh;
  overflow: clip;
}
#root input {
  text-overflow: ellipsis;
}
/* The browser would scroll a sheet's container to a field that gains focus while the sheet slides in. */
[role="dialog"] > div {
  overflow: clip !important;
}
#control-panel {
  display: grid;
  gap: 10px;
  align-content: start;
  padding: 12px;
}
#control-panel section {
  display: grid;
  gap: 8px;
  padding: 14px;
  border-radius: 16px;
  background: light-dark(#f3f1f5, #1b1921);
}
#control-panel h2 {
  margin: 0;
  font-size: 11px;
  letter-spacing: 1.2px;
  text-transform: uppercase;
}
#control-panel p {
  margin: 0;
}
#control-panel label,
#control-panel .row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  align-items: center;
}
#control-panel label {
  justify-content: space-between;
}
#control-panel :is(button, input, select, textarea) {
  box-sizing: border-box;
  max-width: 100%;
  padding: 5px 9px;
  border: 1px solid light-dark(#c9c5d0, #3d3947);
  border-radius: 8px;
  background: light-dark(#fff, #26232e);
  color: inherit;
  font: inherit;
  text-align: left;
}
#control-panel textarea {
  width: 100%;
}

/* In a wide window the app has a phone's size, and the control panel is beside it. */
@media (min-width: 780px) {
  body {
    display: flex;
    gap: 20px;
    align-items: center;
    justify-content: center;
    height: 100dvh;
  }
  #root,
  #control-panel {
    height: min(844px, 100dvh - 24px);
  }
  #root {
    width: 390px;
    border-radius: 36px;
    box-shadow:
      0 0 0 1px #8884,
      0 24px 60px #0003;
  }
  #control-panel {
    width: 340px;
    padding: 0;
    overflow-y: auto;
  }
}
