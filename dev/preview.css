@font-face {
  font-family: NotoSansJP-Regular;
  src: url(../src/assets/fonts/NotoSansJP-Regular.ttf);
}
@font-face {
  font-family: NotoSansJP-Bold;
  src: url(../src/assets/fonts/NotoSansJP-Bold.ttf);
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url(@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf);
}

html,
body {
  height: 100%;
  overflow: hidden;
  color-scheme: light dark;
}
body {
  display: grid;
  place-items: center;
  background: light-dark(#dde1e8, #04080f);
}
* {
  scrollbar-width: none;
}
/* The fields draw their own focus ring. */
input,
textarea {
  outline: none;
}

#phone {
  display: flex;
  flex-direction: column;
  width: 100vw;
  height: 100vh;
  overflow: hidden;
}
#root {
  display: flex;
  flex: 1;
  min-height: 0;
}
#preview-label {
  font: 11px/20px NotoSansJP-Bold;
  text-align: center;
  color: #785300;
  background: #fff3d6;
}

@media (min-width: 500px) {
  #phone {
    width: 390px;
    height: min(844px, 100vh);
    border-radius: 32px;
  }
}

#share-dialog {
  margin: auto;
  width: min(350px, 90vw);
  padding: 20px;
  border-radius: 24px;
}
#share-dialog pre {
  max-height: 70vh;
  overflow: auto;
  font: 13px/20px NotoSansJP-Regular;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
#share-dialog button {
  width: 100%;
  height: 44px;
  font: 14px NotoSansJP-Bold;
}
