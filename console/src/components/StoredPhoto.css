.stored-photo-button {
  background: var(--surface-muted);
  border: 0;
  cursor: zoom-in;
  display: block;
  height: 100%;
  outline-offset: -2px;
  padding: 0;
  width: 100%;
}
.stored-photo-button img {
  display: block;
  height: 100%;
  object-fit: contain;
  width: 100%;
}
.enlarged-photo {
  border-radius: var(--radius-control);
  width: 100%;
}
