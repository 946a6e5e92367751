/* A phone draws no focus ring around a text input, and its scroll bars take no width. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}
