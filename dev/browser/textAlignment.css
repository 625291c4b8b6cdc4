/* React Native mirrors the `left` and `right` alignment of Text in a right-to-left layout. */

[dir='auto'][style*='text-align: left']:not(input, textarea) {
  text-align: start !important;
}

[dir='auto'][style*='text-align: right']:not(input, textarea) {
  text-align: end !important;
}
