.data-table {
  border-collapse: collapse;
  table-layout: fixed;
  width: 100%;
}
.data-table th {
  background: var(--surface-hover);
  color: var(--text-secondary);
  font-size: 12px;
  font-weight: 500;
  height: 32px;
  text-align: left;
}
.data-table th,
.data-table td {
  padding: 6px 8px;
}
.data-table :is(th, td):first-child {
  padding-left: 16px;
}
.data-table :is(th, td):last-child {
  padding-right: 16px;
}
.data-table td {
  border-top: 1px solid var(--border);
  height: 46px;
  overflow-wrap: anywhere;
}
.data-table .end-aligned {
  font-variant-numeric: tabular-nums;
  text-align: right;
}
.data-table tbody tr {
  position: relative;
}
.data-table tr:has(.row-link):hover {
  background: var(--surface-hover);
}
.data-table .row-link {
  background: none;
  border: 0;
  color: var(--text);
  cursor: pointer;
  font-weight: 600;
  outline: none;
  padding: 0;
  text-align: left;
  text-decoration: none;
}
.data-table .row-link::after {
  border-radius: var(--radius-control);
  content: '';
  inset: 0;
  position: absolute;
}
.data-table .row-link:focus-visible::after {
  outline: 2px solid var(--primary);
  outline-offset: -2px;
}

/* Above the row's link. */
.data-table .button {
  position: relative;
}
