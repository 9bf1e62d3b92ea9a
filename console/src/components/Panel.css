.panel {
  background: var(--surface);
  border: 1px solid var(--border);
  border-radius: var(--radius-panel);
  overflow: clip;
}
.panel-header {
  align-items: center;
  border-bottom: 1px solid var(--border);
  display: flex;
  gap: 8px;
  justify-content: space-between;
  min-height: 44px;
  padding: 5px 16px;
}
.panel-note {
  color: var(--text-secondary);
  padding: 14px 16px;
}
.property-list {
  display: grid;
  gap: 8px;
  padding: 14px 16px;
}
.property-list > div {
  display: grid;
  gap: 12px;
  grid-template-columns: clamp(72px, 24%, 160px) minmax(0, 1fr);
}
.property-list dt {
  color: var(--text-secondary);
}
.property-list dd {
  overflow-wrap: anywhere;
}
.amount-list {
  display: grid;
  gap: 6px;
  padding: 12px 16px;
}
.amount-list > div {
  display: flex;
  gap: 16px;
  justify-content: space-between;
}
.amount-list dd {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}
.amount-total {
  font-size: 14px;
  font-weight: 650;
}
.amount-total:not(:first-child) {
  border-top: 1px solid var(--border-strong);
  margin-top: 2px;
  padding-top: 8px;
}
.item-list > li {
  align-items: center;
  display: flex;
  gap: 10px;
  padding: 8px 16px;
}
.item-list > li:not(:first-child),
.amount-list + .item-list {
  border-top: 1px solid var(--border);
}
.item-list > li > :first-child {
  flex: 1;
}
.item-list .inline-group {
  flex-wrap: nowrap;
  gap: 0;
}
.item-amount {
  font-variant-numeric: tabular-nums;
  min-width: 76px;
  text-align: right;
}
.timeline {
  padding: 14px 16px;
}
.timeline li {
  overflow-wrap: anywhere;
  padding-left: 20px;
  position: relative;
}
.timeline li:not(:last-child) {
  padding-bottom: 12px;
}
.timeline li::before {
  background: var(--border-strong);
  border-radius: 50%;
  content: '';
  height: 9px;
  left: 0;
  position: absolute;
  top: 6px;
  width: 9px;
}
.timeline li:first-child::before {
  background: var(--primary);
}
.timeline li:not(:last-child)::after {
  border-left: 1px solid var(--border-strong);
  bottom: -2px;
  content: '';
  left: 4px;
  position: absolute;
  top: 19px;
}
