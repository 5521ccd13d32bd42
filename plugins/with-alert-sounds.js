const { IOSConfig, withDangerousMod, withXcodeProject } = require('expo/config-plugins');
const { cpSync, readdirSync } = require('node:fs');
const path = require('node:path');

const SOUND_DIRECTORY = 'assets/alert-sounds';

function withIosSounds(config) {
  return withXcodeProject(config, (modConfig) => {
    const { projectRoot, projectName } = modConfig.modRequest;
    for (const fileName of readdirSync(path.join(projectRoot, SOUND_DIRECTORY))) {
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        project: modConfig.modResults,
        groupName: projectName,
        filepath: `../${SOUND_DIRECTORY}/${fileName}`,
        isBuildFile: true,
      });
    }
    return modConfig;
  });
}

function withAndroidSounds(config) {
  return withDangerousMod(config, [
    'android',
    (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const rawDirectory = path.join(platformProjectRoot, 'app/src/main/res/raw');
      cpSync(path.join(projectRoot, SOUND_DIRECTORY), rawDirectory, { recursive: true });
      return modConfig;
    },
  ]);
}

/** Puts the notification sounds where each system looks for them: the main bundle and `res/raw`. */
module.exports = function withAlertSounds(config) {
  return withAndroidSounds(withIosSounds(config));
};
