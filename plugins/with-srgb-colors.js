const { withFinalizedMod } = require('expo/config-plugins');
const { readdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

function listColorSetFiles(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((entry) => entry.endsWith('.colorset'))
    .map((colorSet) => path.join(directory, colorSet, 'Contents.json'));
}

/** apple-targets declares each target's sRGB `colors` as Display P3, which oversaturates them. */
module.exports = function withSrgbColors(config) {
  // A finalized mod runs after apple-targets has written its color sets.
  return withFinalizedMod(config, [
    'ios',
    (modConfig) => {
      const targetsDirectory = path.join(modConfig.modRequest.projectRoot, 'targets');
      for (const file of listColorSetFiles(targetsDirectory)) {
        writeFileSync(file, readFileSync(file, 'utf8').replaceAll('"display-p3"', '"srgb"'));
      }
      return modConfig;
    },
  ]);
};
