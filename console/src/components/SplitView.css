.split-view {
  display: grid;
  flex: 1;
  grid-template-columns: clamp(272px, 22%, 360px) minmax(0, 1fr);
  min-height: 0;
}
.split-list {
  background: var(--surface);
  border-right: 1px solid var(--border);
  overflow-y: auto;
}
.split-detail {
  display: flex;
  flex-direction: column;
  min-height: 0;
}
.queue-link {
  align-items: center;
  border-bottom: 1px solid var(--border);
  color: var(--text);
  display: grid;
  font-weight: 400;
  gap: 1px 8px;
  grid-template-columns: minmax(0, 1fr) auto;
  outline-offset: -2px;
  padding: 11px 16px;
}
.queue-link > :nth-child(even) {
  justify-self: end;
}
.queue-link:hover {
  background: var(--surface-hover);
  text-decoration: none;
}
.queue-link.active {
  background: var(--primary-container);
  box-shadow: inset 3px 0 var(--primary);
}
.detail-header {
  align-items: center;
  background: var(--surface);
  border-bottom: 1px solid var(--border);
  display: flex;
  flex: none;
  gap: 12px;
  padding: 11px 24px;
}
.detail-header h2 {
  font-size: 15px;
}
.detail-header .page-actions {
  flex-wrap: nowrap;
}
