const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const root = path.join(__dirname, '..');
const escaped = root.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

/** One Metro set-up for the app, the dev entry and the benchmark's baselines. */
module.exports = function metroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [root];
  config.resolver.assetExts.push('wasm', 'pack');
  config.resolver.blockList = [config.resolver.blockList]
    .flat()
    .concat(new RegExp(`^${escaped}[\\\\/](dist|\\.cache)[\\\\/]`));
  // A module runs when it is first used, so a screen costs nothing until it is opened.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
