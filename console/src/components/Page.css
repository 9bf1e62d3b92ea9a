.page-header {
  align-items: center;
  background: var(--surface);
  border-bottom: 1px solid var(--border);
  display: flex;
  flex: none;
  flex-wrap: wrap;
  gap: 8px;
  min-height: 56px;
  padding: 11px 24px;
}
.page-actions {
  align-items: center;
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-left: auto;
}
.page-tabs {
  display: flex;
  gap: 2px;
  margin-left: 16px;
}
.page-tabs a {
  align-items: center;
  display: flex;
  gap: 6px;
  border-radius: var(--radius-control);
  color: var(--text-secondary);
  padding: 5px 12px;
  text-decoration: none;
}
.page-tabs a:hover {
  background: var(--surface-muted);
}
.page-tabs a.active {
  background: var(--primary-container);
  color: var(--primary);
}
.page-body {
  flex: 1;
  overflow-y: auto;
  padding: 20px 24px 32px;
}
.page-content {
  display: grid;
  gap: 16px;
  grid-template-columns: minmax(0, 1fr);
  margin: 0 auto;
  max-width: 1680px;
}
.toolbar {
  align-items: center;
  display: flex;
  gap: 8px;
}
.detail-columns {
  align-items: start;
  display: grid;
  gap: 16px;
  grid-template-columns: minmax(0, 1fr) clamp(300px, 34%, 420px);
}
