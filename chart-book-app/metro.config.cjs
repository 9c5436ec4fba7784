const { getDefaultConfig } = require('expo/metro-config');
const { availableParallelism } = require('node:os');

const config = getDefaultConfig(__dirname);

// Inline requires evaluate a module on first use, which keeps chord shapes, style data and the
// export encoders out of start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Metro's default is a single worker on two cores.
config.maxWorkers = Math.max(config.maxWorkers, Math.min(4, availableParallelism()));

module.exports = config;
