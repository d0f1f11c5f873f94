/*
 * On a phone, a screen under another keeps its layout. In a browser the navigator takes that away.
 * A list on it then measures every row as 0 high, mounts them all and loses its scroll position.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* The browser's switch ignores `thumbColor` while it is on. */
div:has(+ input[role='switch']) {
  background-color: #ffffff !important;
}

/*
 * On a phone, the app knows that it starts below the status bar. In a browser it leaves that room
 * again, so the strip overlaps it by as much.
 */
[data-testid='dev-panel'] {
  z-index: 1 !important;
  margin-bottom: calc(-1 * env(safe-area-inset-top)) !important;
}

/* A field marks its focus by itself. */
input,
textarea {
  outline: none;
}

/* On a phone, nothing shrinks unless its style says so. */
svg {
  flex-shrink: 0;
}
