import assert from 'node:assert/strict';
import path from 'node:path';

import { PBXCopyFilesBuildPhase, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import { AndroidConfig } from 'expo/config-plugins';

import { WIDGET_FONTS } from '@/services/widgets/android/widgetTheme';

import easConfig from '../../../eas.json';
import type { GeneratedProject, ProjectChecks } from '../generatedProject';
import {
  ANDROID_RESOURCE_DIRECTORY,
  INFO_PLIST_PATH,
  readAndroidManifest,
  readAutolinkedModules,
  readPropertyList,
  XCODE_PROJECT_PATH,
} from '../projectFiles';

const APP_TARGET_NAME = 'Sorrel';
const APP_GROUPS_KEY = 'com.apple.security.application-groups';

const EXTENSION_TARGETS = [
  { name: 'SorrelWidget', directory: 'widget', hostName: APP_TARGET_NAME, idSuffix: '.widget' },
  { name: 'SorrelWatch', directory: 'watch', hostName: APP_TARGET_NAME, idSuffix: '.watchkitapp' },
  { name: 'SorrelComplication', directory: 'watch-widget', hostName: 'SorrelWatch', idSuffix: '.widget' },
];

export const WIDGET_CHECKS: ProjectChecks = {
  'the app embeds the widget and the watch app, which embeds the complication'(project) {
    for (const { name, hostName } of EXTENSION_TARGETS) {
      const productId = readTarget(project, name).props.productReference?.uuid;
      const isEmbedded = readTarget(project, hostName)
        .props.buildPhases.filter((phase) => PBXCopyFilesBuildPhase.is(phase))
        .some((phase) => phase.props.files.some((file) => file.props.fileRef.uuid === productId));
      assert.ok(isEmbedded, `Target ${hostName} does not embed ${name}.`);
    }
  },

  'each extension has a bundle id nested under that of its host'(project) {
    for (const { name, hostName, idSuffix } of EXTENSION_TARGETS) {
      assert.equal(readBundleId(project, name), readBundleId(project, hostName) + idSuffix);
    }
  },

  'every target has the App Group that the Swift code reads'(project) {
    const appGroup = /appGroup = "(.+)"/.exec(project.readFile('targets/_shared/AppGroupStorage.swift'))?.[1];
    for (const name of [APP_TARGET_NAME, ...EXTENSION_TARGETS.map((target) => target.name)]) {
      const entitlementsPath = readTarget(project, name).getDefaultBuildSetting('CODE_SIGN_ENTITLEMENTS');
      assert.deepEqual(readPropertyList(project, `ios/${entitlementsPath}`)[APP_GROUPS_KEY], [appGroup]);
    }
  },

  'each extension has its own sources and the shared sources'(project) {
    for (const { name, directory } of EXTENSION_TARGETS) {
      const groups = readTarget(project, name).props.fileSystemSynchronizedGroups ?? [];
      assert.deepEqual(
        groups.map((group) => group.props.path),
        [directory, '_shared'],
      );
    }
  },

  'the widget and the complication have a privacy manifest'(project) {
    for (const directory of ['widget', 'watch-widget']) {
      assert.match(JSON.stringify(readPropertyList(project, `targets/${directory}/PrivacyInfo.xcprivacy`)), /1C8F\.1/);
    }
  },

  'the watch app has no privacy manifest of its own'(project) {
    assert.ok(
      !project.hasFile('targets/watch/PrivacyInfo.xcprivacy'),
      'pod install adds ios/Sorrel/PrivacyInfo.xcprivacy to every application target, and Xcode fails on a second file.',
    );
  },

  'each extension has the version and the build number of the app'(project) {
    const { CFBundleShortVersionString, CFBundleVersion } = readPropertyList(project, INFO_PLIST_PATH);
    for (const { name } of EXTENSION_TARGETS) {
      const { buildSettings } = readTarget(project, name).getDefaultConfiguration().props;
      assert.equal(String(buildSettings.MARKETING_VERSION), CFBundleShortVersionString);
      assert.equal(String(buildSettings.CURRENT_PROJECT_VERSION), CFBundleVersion);
    }
    assert.equal(easConfig.cli.appVersionSource, 'local', 'A remote build number does not reach the extensions.');
  },

  'the watch app has its companion, its icon and its background mode'(project) {
    const { buildSettings } = readTarget(project, 'SorrelWatch').getDefaultConfiguration().props;
    assert.equal(buildSettings.INFOPLIST_KEY_WKCompanionAppBundleIdentifier, readBundleId(project, APP_TARGET_NAME));
    assert.ok(
      project.hasFile('targets/watch/Assets.xcassets/AppIcon.appiconset/Contents.json'),
      'The icon is missing.',
    );
    assert.deepEqual(readPropertyList(project, 'targets/watch/Info.plist').WKBackgroundModes, ['physical-therapy']);
  },

  'iOS links the watch link and the App Group storage'(project) {
    const linkedModules = readAutolinkedModules(project, 'apple');
    for (const className of ['WatchLinkModule', 'WatchLinkAppDelegateSubscriber', 'ExtensionStorageModule']) {
      assert.ok(linkedModules.includes(`"${className}"`), `Class ${className} is not linked.`);
    }
  },

  async 'the Android manifest has the receiver of the widget'(project) {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readAndroidManifest(project));
    const receiver = application.receiver?.find(({ $: attributes }) => attributes['android:name'] === '.widget.Today');
    assert.match(JSON.stringify(receiver ?? {}), /APPWIDGET_UPDATE.*@xml\/widgetprovider_today/);
  },

  'the Android widget is resizable, updates itself, and has its preview and fonts'(project) {
    const provider = project.readFile(`${ANDROID_RESOURCE_DIRECTORY}/xml/widgetprovider_today.xml`);
    assert.match(provider, /resizeMode="horizontal\|vertical"/);
    assert.match(provider, /updatePeriodMillis="1800000"/);
    assert.ok(project.hasFile(`${ANDROID_RESOURCE_DIRECTORY}/drawable/today_preview.png`), 'The preview is missing.');
    for (const fontName of Object.values(WIDGET_FONTS)) {
      assert.ok(project.hasFile(`android/app/src/main/assets/fonts/${fontName}.ttf`), `Font ${fontName} is missing.`);
    }
  },
};

function readTarget(project: GeneratedProject, name: string): PBXNativeTarget {
  const { rootObject } = XcodeProject.open(path.join(project.directory, XCODE_PROJECT_PATH));
  const target = rootObject.props.targets.find((candidate) => candidate.props.name === name);
  assert.ok(target && PBXNativeTarget.is(target), `The Xcode project has no target named ${name}.`);
  return target;
}

function readBundleId(project: GeneratedProject, targetName: string): string {
  return String(readTarget(project, targetName).getDefaultBuildSetting('PRODUCT_BUNDLE_IDENTIFIER'));
}
