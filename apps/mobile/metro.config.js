const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { packTranslations } = require('../../tools/locales/pack-translations.ts');

// As modules, the translations would add over 2 MB of bytecode. Every build loads this file, so none has stale assets.
packTranslations(path.join(__dirname, 'assets/translations'));

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('translations');

module.exports = config;
