/* Gesture Handler turns touch scrolling off on its views in a browser. On a phone it stays on. */

[style*='touch-action: none'] {
  touch-action: pan-y !important;
}
