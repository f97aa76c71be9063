const { join } = require('node:path');

const { withNativeWind } = require('nativewind/metro');

const root = join(__dirname, '..');

/** A module runs when it is first used, so that a screen nobody opens costs nothing at start. */
exports.TRANSFORM_OPTIONS = {
  transform: { experimentalImportSupport: true, inlineRequires: true },
};

/** The Metro settings that the shipped entry and the dev entries share. */
exports.withVialine = config => {
  config.watchFolders = [root];
  config.transformer.getTransformOptions = async () => exports.TRANSFORM_OPTIONS;
  return withNativeWind(config, {
    input: join(root, 'global.css'),
    configPath: join(root, 'tailwind.config.ts'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
