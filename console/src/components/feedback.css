.tone-neutral {
  background: var(--surface-muted);
  color: var(--text-secondary);
}
.tone-info {
  background: var(--info-container);
  color: var(--info);
}
.tone-success {
  background: var(--primary-container);
  color: var(--primary);
}
.tone-warning {
  background: var(--warning-container);
  color: var(--warning);
}
.tone-error {
  background: var(--error-container);
  color: var(--error);
}
.badge {
  border-radius: 6px;
  display: inline-block;
  font-size: 12px;
  font-weight: 550;
  padding: 0 7px;
  white-space: nowrap;
}
.notice {
  align-items: center;
  border-radius: var(--radius-control);
  display: flex;
  gap: 10px;
  padding: 10px 12px;
}
.notice p {
  flex: 1;
  font-weight: 500;
  overflow-wrap: anywhere;
}
.query-error {
  padding: 12px;
}
.load-more {
  padding: 10px;
  text-align: center;
}
.empty-state {
  display: grid;
  gap: 2px;
  margin: auto;
  max-width: 380px;
  padding: 32px 20px;
  place-content: center;
  place-items: center;
  text-align: center;
}
.empty-state-icon {
  background: var(--primary-container);
  border-radius: 10px;
  color: var(--primary);
  display: grid;
  height: 38px;
  margin-bottom: 8px;
  place-items: center;
  width: 38px;
}
.skeleton {
  display: grid;
  gap: 14px;
  padding: 18px 16px;
}
.skeleton span {
  animation: skeleton-pulse 900ms ease-in-out infinite alternate;
  background: var(--border);
  border-radius: 6px;
  height: 14px;
}
.skeleton span:nth-child(2) {
  width: 80%;
}
.skeleton span:nth-child(3) {
  width: 55%;
}
@keyframes skeleton-pulse {
  to {
    opacity: 0.4;
  }
}
.queue-count {
  background: var(--accent);
  border-radius: 9px;
  color: var(--on-accent);
  font-size: 11px;
  font-weight: 650;
  line-height: 18px;
  margin-left: auto;
  min-width: 20px;
  padding: 0 6px;
  text-align: center;
}
