/* global __dirname */
const { getDefaultConfig } = require('expo/metro-config');
const { resolver } = require('../frontend/metro.config');

const config = getDefaultConfig(__dirname);

config.resolver.assetExts = resolver.assetExts;
config.resolver.blockList = [config.resolver.blockList, /[\\/]\.data[\\/]/].flat();

module.exports = config;
