:root {
  color-scheme: light dark;
  accent-color: var(--primary);
  --background: light-dark(#e9efec, #070c16);
  --surface: light-dark(#ffffff, #141d2d);
  --border: light-dark(#dbe3df, #263247);
  --control-border: #7c8893;
  --text: light-dark(#0b1c2d, #f5f8fa);
  --text-secondary: light-dark(#56636f, #a2aebd);
  --primary: light-dark(#0a6a4b, #3dd6a0);
  --primary-container: light-dark(#e5f3ec, #11332d);
  --error: light-dark(#c22b2b, #ff8a8a);
  --bezel: light-dark(#0f172a, #2a374d);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    14px/20px Inter-Regular,
    sans-serif;
}

h1,
h2,
strong,
.button,
.badge {
  font-family: Inter-SemiBold, sans-serif;
  font-weight: 600;
}

h1 {
  font-size: 20px;
  line-height: 26px;
  letter-spacing: -0.4px;
}

h2 {
  color: var(--text-secondary);
  font-size: 11px;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}

code {
  color: var(--text);
  font: inherit;
  user-select: all;
}

.page {
  display: flex;
  justify-content: center;
  gap: 48px;
  height: 100dvh;
  padding: 0 32px;
}

.phone {
  flex: none;
  align-self: center;
  height: min(864px, 100dvh - 24px);
  padding: 10px;
  border-radius: 56px;
  background: var(--bezel);
  box-shadow: 0 24px 60px -20px rgb(5 59 43 / 50%);

  iframe {
    display: block;
    width: 390px;
    height: 100%;
    border: 0;
    clip-path: inset(0 round 46px);
  }
}

.panel {
  flex: 0 1 720px;
  padding: 32px 0;
  overflow-y: auto;
  scrollbar-width: thin;
}

.panel-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  margin-bottom: 20px;

  div {
    flex: 1 1 220px;
  }
  .button {
    background: var(--surface);
  }
}

.sections {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(300px, 100%), 1fr));
  column-gap: 12px;

  section {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 12px;
    margin-bottom: 12px;
    padding: 16px;
    border: 1px solid var(--border);
    border-radius: 20px;
    background: var(--surface);
  }
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

div > .row + .actions {
  margin-top: 8px;
}

.hint {
  display: block;
  color: var(--text-secondary);
  font-size: 13px;
  line-height: 18px;
  overflow-wrap: anywhere;
}

.error {
  flex-basis: 100%;
  color: var(--error);
  font-size: 13px;
}

.figure {
  font-size: 22px;
  line-height: 28px;
  font-variant-numeric: tabular-nums;
}

.badge {
  flex: none;
  color: var(--primary);
  font-variant-numeric: tabular-nums;
}

.button {
  flex: none;
  padding: 8px 14px;
  border: 0;
  border-radius: 18px;
  background: var(--primary-container);
  color: var(--primary);
  font-size: 13px;
  line-height: 20px;
  text-decoration: none;
  cursor: pointer;

  &:hover {
    filter: brightness(0.96);
  }
  &:active {
    filter: brightness(0.9);
  }
  &:disabled {
    opacity: 0.5;
    cursor: default;
  }
}

select,
textarea,
input:not([type='checkbox'], [type='radio']) {
  min-width: 0;
  padding: 7px 10px;
  border: 1px solid var(--control-border);
  border-radius: 10px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

input[role='switch'] {
  width: 40px;
  height: 24px;
  padding: 2px;
  border-radius: 12px;
  background: var(--control-border);
  appearance: none;
  cursor: pointer;

  &::before {
    content: '';
    display: block;
    width: 20px;
    height: 20px;
    border-radius: 50%;
    background: #ffffff;
    transition: translate 150ms;
  }
  &:checked {
    background: var(--primary);
  }
  &:checked::before {
    translate: 16px;
  }
}

.inbox {
  display: grid;
  gap: 12px;
  max-height: 320px;
  overflow-y: auto;
  scrollbar-width: thin;

  summary {
    cursor: pointer;
  }
  iframe {
    width: 100%;
    height: 260px;
    margin-top: 8px;
    border: 1px solid var(--border);
    border-radius: 12px;
  }
  pre {
    margin-top: 8px;
    font: inherit;
    white-space: pre-wrap;
  }
}

/* The app fills a narrow window, and the panel follows below it. */
@media (width < 800px) {
  .page {
    display: block;
    padding: 0;
  }
  .phone {
    height: 100dvh;
    padding: 0;
    border-radius: 0;
    box-shadow: none;

    iframe {
      width: 100%;
      clip-path: none;
    }
  }
  .panel {
    padding: 24px 16px;
  }
}
