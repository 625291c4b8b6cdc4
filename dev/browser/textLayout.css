/*
 * In a row, Yoga wraps Text at the row's whole width, and shrinks it only if it has `flexShrink`.
 * `:where` has no specificity, so a component's own style takes precedence.
 */

:where([dir='auto']) {
  flex-shrink: 0;
  /* Unlike 100%, it accounts for the margins, as Yoga does. */
  max-width: -webkit-fill-available;
}

/* The browser clips a placeholder to the line of its Latin font, which cuts off Hindi vowel marks. */
input::placeholder {
  overflow: visible;
}
