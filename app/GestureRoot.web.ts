// Browsers need no gesture root, which lets the gesture library load after the first card.
export { View as GestureRoot } from 'react-native';
