const { join } = require('node:path');

const { withNativeWind } = require('nativewind/metro');

const root = join(__dirname, '..');

/** The Metro settings that the shipped entry and the dev entries share. */
exports.withVialine = config => {
  config.watchFolders = [root];
  // A module runs when it is first used, so that a screen nobody opens costs nothing at start.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return withNativeWind(config, {
    input: join(root, 'global.css'),
    configPath: join(root, 'tailwind.config.ts'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
