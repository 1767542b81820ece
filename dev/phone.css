@font-face {
  font-family: Feather;
  src: url('@react-native-vector-icons/feather/fonts/Feather.ttf');
}

/* react-native-web asks for "Segoe UI" as the system font, so Pretendard takes that name. */
@font-face {
  font-family: 'Segoe UI';
  font-weight: 45 920;
  src: url('pretendard/dist/web/variable/woff2/PretendardVariable.woff2');
}

html,
body,
#root {
  display: flex;
  flex: 1;
  width: 100%;
  height: 100%;
  margin: 0;
  overflow: hidden;
}

* {
  scrollbar-width: none;
  word-break: keep-all;
}

/* Chinese has no spaces to break at. */
:lang(zh) {
  word-break: normal;
}

input,
textarea {
  outline: none;
}
