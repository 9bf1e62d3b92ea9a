.catalogue-name {
  align-items: center;
  display: flex;
  gap: 12px;
}
.vehicle-thumbnail {
  height: 34px;
  object-fit: contain;
  width: 72px;
}
.illustration-field {
  border: 0;
  display: grid;
  gap: 6px;
  grid-template-columns: repeat(6, minmax(0, 1fr));
  padding: 0;
}
.illustration-field legend {
  font-weight: 500;
  margin-bottom: 4px;
  padding: 0;
}
.illustration-field label {
  background: var(--surface-muted);
  border: 2px solid transparent;
  border-radius: var(--radius-control);
  cursor: pointer;
  position: relative;
}
.illustration-field label:has(:checked) {
  background: var(--primary-container);
  border-color: var(--primary);
}
.illustration-field label:has(:focus-visible) {
  outline: 2px solid var(--primary);
  outline-offset: 1px;
}
.illustration-field input {
  opacity: 0;
  position: absolute;
}
.illustration-field img {
  display: block;
  height: 42px;
  object-fit: contain;
  width: 100%;
}
