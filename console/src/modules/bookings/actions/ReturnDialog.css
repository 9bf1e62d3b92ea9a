.charge-row {
  display: grid;
  gap: 6px;
  grid-template-columns: minmax(0, 1fr) auto;
}
.charge-row > .button {
  margin-top: 25px;
}
