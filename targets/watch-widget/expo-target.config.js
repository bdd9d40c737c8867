const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'watch-widget',
  name: 'SorrelComplication',
  displayName: 'Sorrel',
  // Apple requires an id nested under the watch app's, which the plugin's default is not.
  bundleIdentifier: '.watchkitapp.widget',
  deploymentTarget: '10.0',
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
});
