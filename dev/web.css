/*
 * Screens and tabs that are out of view keep their layout, as on a phone, and aren't painted or
 * reached by the keyboard. Under `display: none` a list measures nothing and mounts every row.
 * `visibility`, or a selector that tests an ancestor's style, would restyle everything inside.
 */
div[aria-hidden="true"][style*="display: none"],
div[style*="z-index: -1"]:has(> [aria-hidden="true"]) {
  display: flex !important;
  content-visibility: hidden;
}

/* Keeps the keyboard's focus out of the closed drawer. */
#drawer[aria-hidden="true"] {
  visibility: hidden;
  transition: visibility 0s 0.3s;
}

textarea {
  resize: none;
}
