html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* Grows with its text, as a phone's field does. */
textarea {
  field-sizing: content;
}

/* An empty field has no text to take its direction from. */
[dir='rtl'] input:placeholder-shown {
  direction: rtl;
}

[role='radio'],
[data-quick] {
  cursor: pointer;
  -webkit-user-select: none;
  user-select: none;
  touch-action: manipulation;
}

/* Not opacity, which would have the browser sort the page into layers again on each press. */
[role='radio']:active,
[data-quick]:active {
  box-shadow: inset 0 0 0 100px rgb(128 128 128 / 30%);
}

.cannot-start {
  max-width: 28em;
  margin: auto;
  padding: 1em;
  font: 1.25em/1.4 sans-serif;
}

/* A title takes focus only so that a screen reader starts there. */
h1:focus {
  outline: none;
}
