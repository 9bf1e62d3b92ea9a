html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* Stands in for the native launch screen while the modules load. */
#root:empty {
  background: #0a6a4b url('../favicon.svg') center / 120px no-repeat;
}

/* A phone shows no scrollbar track, and no focus ring inside a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/*
 * A desktop browser reports env(safe-area-inset-*) as 0. react-native-safe-area-context reads the
 * insets from the padding of an element that uses them, so this gives it those of an iPhone.
 */
body > div[style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
}

/* White over dark content and black over light content, like the system's own bars. */
.system-bar {
  position: fixed;
  z-index: 2147483647;
  pointer-events: none;
  backdrop-filter: grayscale(1) invert(1) contrast(100);
}

.status-bar {
  inset: 0 0 auto;
  height: 47px;
  mask:
    url('./status-time.svg') left 40px top 20px no-repeat,
    url('./status-icons.svg') right 27px top 21px no-repeat;
}

.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
}

/* A phone's multiline text field grows with its text. */
textarea {
  field-sizing: content;
}
