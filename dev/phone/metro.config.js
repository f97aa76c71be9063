const { getDefaultConfig } = require('expo/metro-config');

const { withVialine } = require('../../scripts/metro');

module.exports = withVialine(getDefaultConfig(__dirname));
