const { createMetroConfig } = require('@tarelka/mobile/config/createMetroConfig');

module.exports = createMetroConfig(__dirname);
