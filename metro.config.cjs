const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const config = getSentryExpoConfig(__dirname);
// Browsers get the QR decoder from us, not from a CDN.
config.resolver.assetExts.push('wasm');

module.exports = config;
