const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

/** Lets a development entry, which is a small Expo project of its own, import the app's source. */
module.exports = function createMetroConfig(entryDirectory) {
  return { ...getDefaultConfig(entryDirectory), watchFolders: [path.join(__dirname, '..')] };
};
