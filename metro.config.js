require('tsx/cjs');
const { getDefaultConfig } = require('expo/metro-config');

const { readSettings } = require('./config/settings.ts');
const { withVialine } = require('./scripts/metro');

// Every release passes through here, so a missing setting stops the build and not the app.
readSettings(process.env);

module.exports = withVialine(getDefaultConfig(__dirname));
