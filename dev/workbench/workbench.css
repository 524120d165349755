.workbench {
  display: flex;
  flex: 1;
  min-width: 0;
  align-items: center;
  justify-content: center;
  background: var(--color-sidebar);
  color: var(--color-foreground);
  font:
    14px/20px FigtreeRegular,
    system-ui,
    sans-serif;
}

.phone {
  position: relative;
  display: flex;
  flex: 1;
  min-width: 0;
  height: 100%;
  overflow: clip;
}

.panel {
  position: fixed;
  inset: 0 0 0 auto;
  z-index: 20;
  display: none;
  width: 320px;
  padding: 20px;
  overflow-y: auto;
  background: var(--color-sidebar);
}
.panel.is-called {
  display: block;
}
.panel h1 {
  font:
    18px/28px FigtreeBold,
    system-ui;
}
.panel h2 {
  margin: 16px 0 4px;
  font-family: FigtreeSemiBold, system-ui;
}
.panel p {
  color: var(--color-muted-foreground);
}
.panel label {
  display: flex;
  min-height: 30px;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.panel button,
.panel select,
.system-card button,
.system-card a {
  display: inline-block;
  margin: 3px 6px 3px 0;
  padding: 5px 10px;
  border: 1px solid var(--color-border);
  border-radius: 10px;
  background: var(--color-card);
  cursor: pointer;
}

.system-cards {
  position: absolute;
  inset: 8px 8px auto;
  z-index: 10;
  display: grid;
  gap: 8px;
}
.system-card {
  min-width: 0;
  padding: 12px 14px;
  border: 1px solid var(--color-border);
  border-radius: 16px;
  background: var(--color-muted);
  box-shadow: 0 8px 28px rgb(0 0 0 / 25%);
}
.system-card h2 {
  font-family: FigtreeSemiBold, system-ui;
}
.system-card p {
  max-height: 160px;
  margin-bottom: 4px;
  overflow: hidden;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

@media (min-width: 760px) {
  .panel {
    position: static;
    background: none;
    display: block;
    max-height: 100%;
  }
  .workbench.is-framed {
    gap: 24px;
  }
  .is-framed .phone {
    flex: 0 0 390px;
    height: min(844px, 100% - 32px);
    border-radius: 28px;
    box-shadow:
      0 0 0 6px var(--color-border),
      0 24px 60px rgb(0 0 0 / 20%);
  }
  .panel.is-called {
    display: none;
  }
}
