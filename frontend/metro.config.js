const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser's QR decoder and fonts are served as assets of the app.
config.resolver.assetExts.push('wasm', 'woff2');

// Paper requires this optional dependency, with its 1.3 MB font, although ThemeProvider gives it
// the app's own icons.
const FULL_ICON_SET = /@expo[\\/]vector-icons[\\/]MaterialCommunityIcons\.js$/;
config.resolver.blockList = [config.resolver.blockList, FULL_ICON_SET].flat();

// Metro's cache is machine-wide, and the native transform of a DOM component holds its absolute path.
const isWebExport = process.argv.includes('web');
if (!isWebExport) config.cacheVersion = __dirname;

module.exports = config;
