.booking-search {
  align-items: center;
  color: var(--text-secondary);
  display: flex;
  position: relative;
}
.booking-search .control {
  padding-left: 35px;
}
.booking-search .lucide {
  left: 10px;
  pointer-events: none;
  position: absolute;
}
.booking-search kbd {
  font: inherit;
  font-size: 11px;
  pointer-events: none;
  position: absolute;
  right: 10px;
}
.booking-search .control:not(:placeholder-shown) + kbd {
  display: none;
}
