// This directory has no PrivacyInfo.xcprivacy. React Native's post-install hook adds the phone app's manifest to every
// application target, and Xcode fails when two files have the same destination.

const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'watch',
  name: 'SorrelWatch',
  displayName: 'Sorrel',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/icons/icon.png',
  // The dark palette's `primary`. watchOS draws navigation titles in the accent color.
  colors: { $accent: '#E3C2D3' },
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
});
