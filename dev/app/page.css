body:has(#simulator-panel, #simulator-phone) {
  display: flex;
  flex-direction: column;
  background: #e8edf4;
}
body:has(#simulator-panel) > #root,
#simulator-phone {
  flex: 1;
  min-width: 0;
  min-height: 0;
  border: 0;
}
#simulator-panel {
  flex: none;
  max-height: 45%;
  overflow-y: auto;
}

@media (min-width: 820px) {
  body:has(#simulator-panel, #simulator-phone) {
    flex-direction: row;
    align-items: center;
    justify-content: center;
  }
  #simulator-phone {
    flex: none;
    width: 390px;
    height: min(844px, 100% - 52px);
    border: 10px solid #2a3138;
    border-radius: 36px;
    background: #0072ae;
    box-shadow: 0 24px 60px rgb(12 22 32 / 25%);
  }
  /* Reserves the panel's width until it has rendered. */
  body:not(:has(#simulator-panel)) > #simulator-phone {
    margin-right: 396px;
  }
  #simulator-panel {
    width: 348px;
    max-height: calc(100% - 32px);
    margin: 0 16px 0 32px;
    border-radius: 16px;
  }
}

@media (prefers-color-scheme: dark) {
  body:has(#simulator-panel, #simulator-phone) {
    background: #080b0e;
  }
}
