const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'watch',
  name: 'FocusTimerWatch',
  displayName: config.name,
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/icon.png',
  entitlements: {
    [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY],
    'com.apple.developer.usernotifications.time-sensitive': true,
  },
  // A watch is always dark. Swift looks a color up by the name of its mode.
  colors: { $accent: '#72CFC4', focus: '#F0A875', breathe: '#72CFC4' },
});
