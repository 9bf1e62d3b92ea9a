* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    13px/20px 'Inter Variable',
    sans-serif;
  -webkit-font-smoothing: antialiased;
}
button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}
h1 {
  font-size: 17px;
  font-weight: 650;
  letter-spacing: -0.015em;
  line-height: 24px;
}
h2,
h3 {
  font-size: 13px;
  font-weight: 600;
}
strong {
  font-weight: 600;
}
ol,
ul {
  list-style: none;
  padding: 0;
}
a {
  color: var(--primary);
  font-weight: 500;
  text-decoration: none;
}
a:hover {
  text-decoration: underline;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 1px;
}
.lucide {
  flex: none;
  height: 16px;
  width: 16px;
}
.secondary {
  color: var(--text-secondary);
}
.caption {
  color: var(--text-secondary);
  font-size: 12px;
  font-weight: 400;
  line-height: 18px;
}
.numeric {
  font-variant-numeric: tabular-nums;
}
.truncated {
  min-width: 0;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.two-line-text {
  min-width: 0;
}
.inline-group {
  align-items: center;
  display: inline-flex;
  flex-wrap: wrap;
  gap: 4px 6px;
}
.stack {
  align-content: start;
  display: grid;
  gap: 16px;
  grid-template-columns: minmax(0, 1fr);
}
.brand {
  align-items: center;
  display: flex;
  gap: 8px;
}
.brand strong {
  font-size: 15px;
  letter-spacing: -0.01em;
}
.brand span {
  color: var(--text-secondary);
}
@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
