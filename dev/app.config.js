const { version } = require('../package.json');

module.exports = {
  name: 'Aridaka',
  slug: 'aridaka',
  version,
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  experiments: { reactCompiler: true },
};
