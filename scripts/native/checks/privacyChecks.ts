import assert from 'node:assert/strict';

import { AndroidConfig } from 'expo/config-plugins';

import type { GeneratedProject, ProjectChecks } from '../generatedProject';
import {
  ANDROID_RESOURCE_DIRECTORY,
  INFO_PLIST_PATH,
  readAndroidManifest,
  readAutolinkedModules,
  readPropertyList,
} from '../projectFiles';

const BACKUP_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

// Library manifests add more, such as POST_NOTIFICATIONS and BILLING, when Gradle merges them.
const REQUESTED_PERMISSIONS = ['INTERNET', 'MODIFY_AUDIO_SETTINGS', 'VIBRATE'];

const BLOCKED_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

const API_REASONS = {
  UserDefaults: ['CA92.1', '1C8F.1'],
  FileTimestamp: ['C617.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1'],
};

export const PRIVACY_CHECKS: ProjectChecks = {
  async 'Android excludes all data from cloud backups'(project) {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readAndroidManifest(project));
    assert.equal(application.$['android:allowBackup'], 'false');
    assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');

    const rules = project.readFile(`${ANDROID_RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`);
    for (const domain of BACKUP_DOMAINS) {
      assert.match(rules, new RegExp(`<cloud-backup>.*<exclude domain="${domain}".*</cloud-backup>`, 's'));
    }
    assert.doesNotMatch(rules, /<device-transfer/);
  },

  async 'Android requests only the expected permissions'(project) {
    assert.deepEqual(await listPermissions(project, 'requested'), REQUESTED_PERMISSIONS);
  },

  async 'Android blocks the unused permissions of its libraries'(project) {
    assert.deepEqual(await listPermissions(project, 'blocked'), BLOCKED_PERMISSIONS);
  },

  'iOS links the backup exclusion'(project) {
    assert.match(readAutolinkedModules(project, 'apple'), /"appDelegateSubscribers":\["BackupExclusionSubscriber"\]/);
  },

  'iOS keeps MMKV in Documents, which the backup exclusion covers'(project) {
    assert.equal(readPropertyList(project, INFO_PLIST_PATH).AppGroupIdentifier, undefined);
  },

  'iOS declares no microphone use, tracking prompt or background mode'(project) {
    const infoPlist = readPropertyList(project, INFO_PLIST_PATH);
    assert.equal(infoPlist.NSMicrophoneUsageDescription, undefined);
    assert.equal(infoPlist.NSUserTrackingUsageDescription, undefined);
    assert.deepEqual(infoPlist.UIBackgroundModes ?? [], []);
  },

  'the privacy manifest declares no tracking and no collected data'(project) {
    assert.deepEqual(readPropertyList(project, 'ios/Sorrel/PrivacyInfo.xcprivacy'), {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    });
  },
};

async function listPermissions(project: GeneratedProject, kind: 'requested' | 'blocked'): Promise<string[]> {
  const { manifest } = await readAndroidManifest(project);
  return (manifest['uses-permission'] ?? [])
    .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === (kind === 'blocked'))
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
    .sort();
}
