.shell {
  display: grid;
  grid-template-columns: 224px minmax(0, 1fr);
  height: 100vh;
  min-width: 1100px;
}
.shell main {
  display: flex;
  flex-direction: column;
  min-height: 0;
  outline: none;
}
.shell main > .notice {
  border-radius: 0;
}

/* The sidebar is dark in both themes, so it redefines the tokens for the controls inside it. */
.sidebar {
  --surface: var(--brand-raised);
  --surface-muted: var(--brand-raised);
  --control-border: transparent;
  --border-strong: transparent;
  --text: var(--on-brand);
  --text-secondary: var(--on-brand-secondary);
  --primary: var(--accent);
  background: var(--brand);
  color: var(--text);
  display: flex;
  flex-direction: column;
  gap: 14px;
  padding: 15px 12px 10px;
}
.sidebar .brand {
  padding: 0 6px;
}
.skip-link {
  background: var(--brand);
  border-radius: var(--radius-control);
  left: 12px;
  padding: 8px 12px;
  position: fixed;
  top: -60px;
  z-index: 1;
}
.skip-link:focus {
  top: 10px;
}
.section-links {
  display: grid;
  gap: 2px;
}
.section-link {
  align-items: center;
  border-radius: var(--radius-control);
  color: var(--text-secondary);
  display: flex;
  gap: 10px;
  height: 34px;
  padding: 0 8px 0 10px;
}
.section-link:hover {
  background: var(--brand-raised);
  color: var(--text);
  text-decoration: none;
}
.section-link.active {
  background: var(--brand-highlight);
  color: var(--text);
}
.sidebar-footer {
  display: grid;
  gap: 6px;
  grid-template-columns: minmax(0, 1fr);
  margin-top: auto;
}
.sidebar-footer .control {
  width: 100%;
}
.sidebar-account {
  align-items: center;
  color: var(--text-secondary);
  display: flex;
  justify-content: space-between;
  padding-left: 10px;
}
