.dialog {
  animation: dialog-entry 140ms ease-out;
  background: var(--surface);
  border: 1px solid var(--border);
  border-radius: 14px;
  box-shadow: var(--shadow-dialog);
  color: var(--text);
  margin: 7vh auto auto;
  max-height: 88vh;
  padding: 0;
  width: 460px;
}
.dialog-wide {
  width: 700px;
}
.dialog::backdrop {
  background: var(--backdrop);
}
.dialog-header {
  display: grid;
  gap: 4px;
  padding: 20px 20px 0;
}
.dialog-header h2 {
  font-size: 16px;
  letter-spacing: -0.01em;
  overflow-wrap: anywhere;
}
.dialog-body {
  display: grid;
  gap: 12px;
  grid-template-columns: minmax(0, 1fr);
  padding: 16px 20px 20px;
}
.dialog-body:empty {
  padding-top: 0;
}
.dialog-body .amount-list {
  background: var(--surface-muted);
  border-radius: var(--radius-control);
}
.dialog-footer {
  background: var(--surface-hover);
  border-top: 1px solid var(--border);
  bottom: 0;
  display: flex;
  gap: 8px;
  justify-content: flex-end;
  padding: 12px 20px;
  position: sticky;
}
@keyframes dialog-entry {
  from {
    opacity: 0;
    translate: 0 6px;
  }
}
