/* A browser shrinks text in a row to fit. A phone only limits it to the width of its parent. */
:where(#root [dir="auto"]) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}

/* Icons are glyphs, which keep their size on a phone with large text. */
[style*="font-family: ionicons"] {
  text-size-adjust: 100%;
}
