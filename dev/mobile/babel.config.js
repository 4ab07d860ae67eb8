module.exports = require('@tarelka/mobile/babel.config');
