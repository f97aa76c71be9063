const { getDefaultConfig } = require('expo/metro-config');

const { withVialine } = require('../../scripts/metro');

const config = getDefaultConfig(__dirname);
const { rewriteRequestUrl } = config.server;

// A debug build would fetch each `import()` later by its path, and no URL leads above this folder.
config.server.rewriteRequestUrl = url => rewriteRequestUrl(url.replace('lazy=true', 'lazy=false'));

module.exports = withVialine(config);
