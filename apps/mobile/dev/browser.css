/*
 * On a phone a covered screen keeps its layout. In a browser the stack sets `display: none` on it,
 * so FlashList would measure each row as 0 high and mount the whole list to fill its viewport.
 */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role="switch"]) {
  background-color: white !important;
}

/* On a phone a multiline input grows with its text. */
textarea {
  field-sizing: content;
}
