@font-face {
  font-family: 'Poppins-Regular';
  src: url('../../src/assets/fonts/Poppins-Regular.ttf');
}

@font-face {
  font-family: 'Poppins-Medium';
  src: url('../../src/assets/fonts/Poppins-Medium.ttf');
}

@font-face {
  font-family: 'Poppins-SemiBold';
  src: url('../../src/assets/fonts/Poppins-SemiBold.ttf');
}

@font-face {
  font-family: 'JetBrainsMono-Regular';
  src: url('../../src/assets/fonts/JetBrainsMono-Regular.ttf');
}

@font-face {
  font-family: 'JetBrainsMono-Italic';
  src: url('../../src/assets/fonts/JetBrainsMono-Italic.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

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

/* A phone draws no focus ring and no scroll track. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}

/* A browser ignores cursorColor, and would draw the SQL input's caret as transparent as its text. */
textarea {
  caret-color: #1fae77;
}
