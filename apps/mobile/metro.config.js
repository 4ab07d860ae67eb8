const process = require('node:process');
const { createMetroConfig } = require('./config/createMetroConfig');
const { assertReleaseSettings } = require('./config/releaseSettings');

// Gradle and Xcode bundle a release with this command, in an environment other than prebuild's.
if (process.argv.includes('export:embed')) assertReleaseSettings(process.env);

module.exports = createMetroConfig(__dirname);
