/* Only the position in the world is a transition, so a marker never lags behind a pan or a zoom. */
@property --world-x {
  syntax: '<number>';
  inherits: false;
  initial-value: 0;
}

@property --world-y {
  syntax: '<number>';
  inherits: false;
  initial-value: 0;
}

.map-marker {
  position: absolute;
  width: max-content;
  padding: 0;
  border: 0;
  background: none;
  translate: -50% -50%;
  transition-property: --world-x, --world-y;
  transition-timing-function: linear;
}

button.map-marker {
  cursor: pointer;
}
