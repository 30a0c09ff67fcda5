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
  config.transformer.getTransformOptions = async (_entries, { platform }) => ({
    transform: {
      // On phones Babel turns imports into CommonJS, as it does in plain React Native and in Jest.
      // Expo's own transform gives most exports a getter, each one more function in the bytecode.
      experimentalImportSupport: platform === 'web',
      // A module runs when it is first used, so a screen costs nothing until it is opened.
      inlineRequires: true,
    },
  });
  return config;
};
