// react-native-svg renders these same elements in a browser, but its refs do not reach them.
export const Svg = 'svg';
export const Path = 'path';
