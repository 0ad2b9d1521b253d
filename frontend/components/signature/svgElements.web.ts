// Browsers draw SVG themselves, so the web bundle omits react-native-svg.
export const Svg = 'svg';
export const Path = 'path';
