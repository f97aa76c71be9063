const { version } = require('../package.json');

module.exports = {
  name: 'Vialine',
  slug: 'vialine',
  version,
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
};
