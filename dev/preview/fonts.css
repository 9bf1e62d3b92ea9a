@font-face {
  font-family: Inter-Regular;
  font-weight: 100 900;
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  font-weight: 100 900;
  src: url('../../src/assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  font-weight: 100 900;
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  font-weight: 100 900;
  src: url('../../src/assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}
