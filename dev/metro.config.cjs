const appConfig = require('chart-book-app/metro.config.cjs');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;
config.maxWorkers = appConfig.maxWorkers;

module.exports = config;
