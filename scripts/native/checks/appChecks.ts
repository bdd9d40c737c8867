import assert from 'node:assert/strict';

import { AndroidConfig } from 'expo/config-plugins';

import type { ProjectChecks } from '../generatedProject';
import { INFO_PLIST_PATH, readAndroidManifest, readPropertyList, XCODE_PROJECT_PATH } from '../projectFiles';

export const APP_CHECKS: ProjectChecks = {
  'both platforms have the version of package.json'(project) {
    const { version } = JSON.parse(project.readFile('package.json'));
    assert.equal(readPropertyList(project, INFO_PLIST_PATH).CFBundleShortVersionString, version);
    assert.ok(project.readFile('android/app/build.gradle').includes(`versionName "${version}"`));
  },

  async 'both platforms open sorrel:// links'(project) {
    assert.match(JSON.stringify(readPropertyList(project, INFO_PLIST_PATH).CFBundleURLTypes), /"sorrel"/);
    assert.ok(AndroidConfig.Scheme.hasScheme('sorrel', await readAndroidManifest(project)));
  },

  async 'both platforms rotate to landscape'(project) {
    const { UISupportedInterfaceOrientations } = readPropertyList(project, INFO_PLIST_PATH);
    assert.match(String(UISupportedInterfaceOrientations), /LandscapeLeft/);
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(await readAndroidManifest(project));
    assert.equal(activity.$['android:screenOrientation'], 'unspecified');
  },

  'iOS uses the scene life cycle, without which an Xcode 27 build crashes at launch'(project) {
    const { UIApplicationSceneManifest } = readPropertyList(project, INFO_PLIST_PATH);
    assert.match(JSON.stringify(UIApplicationSceneManifest ?? null), /"UISceneDelegateClassName"/);
    assert.match(project.readFile('ios/Sorrel/AppDelegate.swift'), /ExpoReactNativeFactoryProvider/);
  },

  'iOS follows the system appearance'(project) {
    assert.equal(readPropertyList(project, INFO_PLIST_PATH).UIUserInterfaceStyle, 'Automatic');
  },

  'iOS targets iPhone and iPad'(project) {
    assert.match(project.readFile(XCODE_PROJECT_PATH), /TARGETED_DEVICE_FAMILY = "1,2"/);
  },
};
