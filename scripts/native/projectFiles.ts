import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import type { GeneratedProject } from './generatedProject';

export const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
export const INFO_PLIST_PATH = 'ios/Sorrel/Info.plist';
export const XCODE_PROJECT_PATH = 'ios/Sorrel.xcodeproj/project.pbxproj';

/** Parses an XML property list, such as an Info.plist, an entitlements file or a privacy manifest. */
export function readPropertyList(project: GeneratedProject, relativePath: string): Record<string, unknown> {
  // The parser's objects have no prototype, which assert.deepEqual rejects in strict mode.
  return structuredClone(plist.parse(project.readFile(relativePath)));
}

export function readAndroidManifest(project: GeneratedProject): Promise<AndroidConfig.Manifest.AndroidManifest> {
  const manifestPath = path.join(project.directory, 'android/app/src/main/AndroidManifest.xml');
  return AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
}

/** Returns the JSON text in which Expo's autolinking lists the modules and classes of `platform`. */
export function readAutolinkedModules(project: GeneratedProject, platform: 'apple' | 'android'): string {
  return project.runTool('expo-modules-autolinking', ['resolve', '--platform', platform, '--json']);
}
