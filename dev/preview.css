/* Makes the browser behave as a phone does. */
* {
  scrollbar-width: none;
}

textarea {
  field-sizing: content;
  overflow: hidden;
}

/* A covered screen keeps its layout. Without one, a list measures its rows as empty and mounts them all. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

input,
textarea {
  outline: none;
}

.preview-notice {
  position: fixed;
  inset: 0;
  display: grid;
  place-content: center;
  padding: 32px;
  background: Canvas;
  color: CanvasText;
  font: 16px system-ui;
}
