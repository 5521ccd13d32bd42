const getWatchConfig = require('../watch/expo-target.config');

const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/**
 * apple-targets creates the targets in the order of their directory names. This one must follow
 * `watch`, or it is embedded in the phone app.
 *
 * @type {import('@bacons/apple-targets/app.plugin').ConfigFunction}
 */
module.exports = (config) => {
  const { bundleIdentifier, deploymentTarget, entitlements, colors } = getWatchConfig(config);
  return {
    type: 'watch-widget',
    name: 'FocusTimerComplications',
    displayName: config.name,
    bundleIdentifier: `${bundleIdentifier}.widgets`,
    deploymentTarget,
    entitlements: { [APP_GROUPS_KEY]: entitlements[APP_GROUPS_KEY] },
    colors: { ...colors, $widgetBackground: '#1B232E' },
  };
};
