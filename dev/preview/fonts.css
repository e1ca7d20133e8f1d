@font-face {
  font-family: 'Figtree-Regular';
  src: url('../../assets/fonts/Figtree-Regular.ttf');
}
@font-face {
  font-family: 'Figtree-Medium';
  src: url('../../assets/fonts/Figtree-Medium.ttf');
}
@font-face {
  font-family: 'Figtree-SemiBold';
  src: url('../../assets/fonts/Figtree-SemiBold.ttf');
}
@font-face {
  font-family: 'Figtree-Bold';
  src: url('../../assets/fonts/Figtree-Bold.ttf');
}
@font-face {
  font-family: 'Lucide';
  src: url('../../node_modules/@react-native-vector-icons/lucide/fonts/Lucide.ttf');
}
