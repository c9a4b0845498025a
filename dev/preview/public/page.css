@font-face {
  font-family: "Lexend-Medium";
  src: url("/fonts/Lexend-Medium.ttf");
}

@font-face {
  font-family: "Lexend-SemiBold";
  src: url("/fonts/Lexend-SemiBold.ttf");
}

@font-face {
  font-family: "SourceSans3-Regular";
  src: url("/fonts/SourceSans3-Regular.ttf");
}

@font-face {
  font-family: "SourceSans3-SemiBold";
  src: url("/fonts/SourceSans3-SemiBold.ttf");
}

html,
body,
#root {
  height: 100%;
  overflow: hidden;
  /* A horizontal swipe would otherwise navigate the browser's history. */
  overscroll-behavior: none;
}

#root {
  display: flex;
}

/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}

/* Screenshots set --text-scale to approximate the system's text size. */
body,
body * {
  text-size-adjust: var(--text-scale, 100%);
}

/* On a phone, a multiline field grows with its text. */
#root textarea {
  field-sizing: content;
}
