.thread-view {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr) clamp(280px, 26%, 380px);
  min-height: 0;
}
.thread {
  display: flex;
  flex-direction: column;
  min-height: 0;
}
.thread-context {
  background: var(--surface);
  border-left: 1px solid var(--border);
  overflow-y: auto;
}
.thread-context .panel {
  border: 0;
  border-radius: 0;
}
.thread-context .panel + .panel {
  border-top: 1px solid var(--border);
}
.thread-context .panel:first-child .panel-header {
  min-height: 61px;
}
.customer-booking-trip {
  grid-column: 1 / -1;
}
.message-log {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  outline-offset: -2px;
  overflow-y: auto;
  padding: 16px 24px;
}
.message-log ol {
  display: grid;
  gap: 10px;
}
.message {
  display: grid;
  gap: 2px;
  justify-items: start;
}
.message-agent,
.message-card {
  justify-items: end;
}
.message-bubble {
  background: var(--surface);
  border: 1px solid var(--border);
  border-radius: 12px 12px 12px 4px;
  display: grid;
  gap: 2px;
  max-width: min(85%, 520px);
  overflow-wrap: anywhere;
  padding: 8px 12px;
  white-space: pre-wrap;
}
.message-agent .message-bubble {
  background: var(--primary);
  border-color: transparent;
  border-radius: 12px 12px 4px;
  color: var(--on-primary);
}
.message-card .message-bubble {
  background: none;
  border: 1px dashed var(--border-strong);
  border-radius: 12px 12px 4px;
  color: var(--text-secondary);
}
.message .stored-photo {
  border-radius: var(--radius-control);
  height: 165px;
  margin: 4px 0;
  overflow: hidden;
  width: 220px;
}
.reply-form {
  background: var(--surface);
  border-top: 1px solid var(--border);
  display: grid;
  gap: 8px;
  grid-template-columns: minmax(0, 1fr);
  padding: 12px 16px;
}
.reply-photo {
  border-radius: var(--radius-control);
  height: 56px;
}
.reply-actions {
  align-items: center;
  display: grid;
  gap: 6px;
  grid-template-columns: auto minmax(0, 1fr) auto;
}
