.calendar-filter {
  display: inline-flex;
  position: relative;
}
.calendar-filter input {
  inset: 0;
  opacity: 0;
  pointer-events: none;
  position: absolute;
  width: 100%;
}
