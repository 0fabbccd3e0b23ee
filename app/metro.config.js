const { createHash } = require('node:crypto');
const { copyFileSync } = require('node:fs');
const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const compileForms = require('./compileForms');

const config = getDefaultConfig(__dirname);

// The web's QR decoder.
config.resolver.assetExts.push('wasm');

// The web map's worker must be served as it is, which only public/ allows.
copyFileSync(
  require.resolve('maplibre-gl/dist/maplibre-gl-csp-worker.js'),
  join(__dirname, 'public', 'map-worker.js')
);

// Metro cannot see that the forms' validators depend on the contract's schemas.
config.cacheVersion = createHash('sha1').update(compileForms()).digest('hex');

module.exports = config;
