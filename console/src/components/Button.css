.button {
  align-items: center;
  border: 1px solid transparent;
  border-radius: var(--radius-control);
  cursor: pointer;
  display: inline-flex;
  flex: none;
  font-weight: 550;
  gap: 6px;
  height: 32px;
  justify-content: center;
  padding: 0 12px;
  transition:
    filter 120ms,
    background-color 120ms;
  white-space: nowrap;
}
.button:active {
  transform: translateY(1px);
}
.button:disabled {
  cursor: not-allowed;
  opacity: 0.5;
}
.button[aria-disabled='true'] {
  cursor: progress;
}
.button-primary {
  background: var(--primary);
  box-shadow: var(--shadow-control);
  color: var(--on-primary);
}
.button-danger {
  background: var(--error);
  color: var(--surface);
}
.button-primary:hover,
.button-danger:hover {
  filter: brightness(1.08);
}
.button-secondary {
  background: var(--surface);
  border-color: var(--border-strong);
  box-shadow: var(--shadow-control);
  color: var(--text);
}
.button-ghost {
  background: none;
  color: var(--text-secondary);
  padding: 0 8px;
}
.button-secondary:hover,
.button-ghost:hover {
  background: var(--surface-muted);
  color: var(--text);
}
.button-icon {
  padding: 0;
  width: 32px;
}
.spinner {
  animation: rotation 800ms linear infinite;
}
@keyframes rotation {
  to {
    rotate: 1turn;
  }
}
