const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'FocusTimerWidgets',
  displayName: config.name,
  bundleIdentifier: '.widgets',
  deploymentTarget: config.ios.deploymentTarget,
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
  colors: {
    $widgetBackground: { light: '#FAF7F2', dark: '#11171F' },
    focus: { light: '#A34A1C', dark: '#F0A875' },
    meditate: { light: '#5F4DA8', dark: '#B8A9F2' },
    breathe: { light: '#146B68', dark: '#72CFC4' },
  },
});
