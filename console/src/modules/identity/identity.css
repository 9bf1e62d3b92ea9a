.identity-photos {
  display: grid;
  gap: 12px;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
}
.identity-photos .stored-photo {
  height: 36vh;
}
.licence-preview .stored-photo {
  border-radius: var(--radius-control);
  height: 260px;
  overflow: hidden;
}
