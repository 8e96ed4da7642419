@font-face {
  font-family: Inter-Medium;
  src: url('../../src/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-ExtraBold;
  src: url('../../src/assets/fonts/Inter-ExtraBold.ttf');
}
@font-face {
  font-family: JetBrainsMono-Bold;
  src: url('../../src/assets/fonts/JetBrainsMono-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  height: 100%;
  background: #020617;
  color-scheme: dark;
}

body,
#root {
  display: flex;
  width: 100%;
  height: 100%;
  margin: 0;
  overflow: hidden;
}

/* A phone's scroll indicators take no room. */
* {
  scrollbar-width: none;
}

/* Phone size on a desktop. The transform keeps sheets inside the frame. */
@media (min-width: 600px) and (pointer: fine) {
  body {
    width: 390px;
    max-height: 844px;
    margin: 0 auto;
    outline: 1px solid #334155;
    transform: translateZ(0);
  }
}
