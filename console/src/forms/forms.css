.field {
  align-content: start;
  display: grid;
  gap: 4px;
  grid-template-columns: minmax(0, 1fr);
}
.field label {
  font-weight: 500;
}
.field-grid {
  display: grid;
  gap: 12px;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
}
.field-pairs {
  display: grid;
  gap: 12px;
  grid-template-columns: repeat(2, minmax(0, 1fr));
}
.field-hint,
.field-error {
  color: var(--text-secondary);
  font-size: 12px;
  line-height: 16px;
}
.field-error {
  color: var(--error);
}
.control {
  background: var(--surface);
  border: 1px solid var(--control-border);
  border-radius: var(--radius-control);
  color: var(--text);
  height: 34px;
  padding: 0 10px;
  width: 100%;
}
.control::placeholder {
  color: var(--text-secondary);
}
.control:focus-visible {
  outline-offset: -1px;
}
.control[aria-invalid='true'] {
  border-color: var(--error);
  outline-color: var(--error);
}
textarea.control {
  height: auto;
  padding: 7px 10px;
  resize: vertical;
}
select.control {
  appearance: none;
  background: var(--surface) url('../assets/chevron.svg') no-repeat right 8px
    center;
  cursor: pointer;
  padding-right: 30px;
}
.control-compact {
  border-color: var(--border-strong);
  box-shadow: var(--shadow-control);
  font-weight: 500;
  height: 32px;
  width: auto;
}
.input-group {
  position: relative;
}
.input-group:has(.input-unit) .control {
  padding-right: 36px;
}
.input-unit {
  color: var(--text-secondary);
  line-height: 34px;
  pointer-events: none;
  position: absolute;
  right: 10px;
}
.checkbox {
  align-items: center;
  cursor: pointer;
  display: flex;
  gap: 8px;
  min-height: 24px;
}
.checkbox input {
  accent-color: var(--primary);
  height: 16px;
  width: 16px;
}
