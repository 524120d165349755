/* A list measures nothing under `display: none` and then mounts every row. */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

/* Keeps the keyboard's focus out of the closed drawer. */
#drawer[aria-hidden="true"] {
  visibility: hidden;
  transition: visibility 0s 0.3s;
}

textarea {
  resize: none;
}
