body {
  overflow: hidden;
}

/* A phone's scroll indicators take no width. */
* {
  scrollbar-width: none;
}

.date-input {
  position: absolute;
  inset: 0;
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

:has(> .date-input:focus-visible) {
  border-radius: 12px;
  outline: 2px solid #2563eb;
}

/*
 * A page cannot set env(safe-area-inset-*), so this overrides the padding of
 * the element from which SafeAreaProvider reads those values.
 */
.system-bars > [style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}

/* The filter draws each bar in black or white, whichever contrasts with the app. */
.system-bars::before,
.system-bars::after {
  content: '';
  position: fixed;
  z-index: 1;
  backdrop-filter: grayscale(1) contrast(100) invert(1);
  pointer-events: none;
}

/* Status bar */
.system-bars::before {
  inset: 0 0 auto;
  height: 47px;
  mask: url('./statusBar.svg') center / contain no-repeat;
}

/* Home indicator */
.system-bars::after {
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
}

/* A phone draws no outline around a focused text input. */
input:not([type='checkbox']),
textarea {
  outline: none;
}
