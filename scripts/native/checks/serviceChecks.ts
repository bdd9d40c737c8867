import assert from 'node:assert/strict';

import type { ProjectChecks } from '../generatedProject';
import { ANDROID_RESOURCE_DIRECTORY, readAutolinkedModules } from '../projectFiles';

const NOTIFEE_REPOSITORY_PATH = 'node_modules/@notifee/react-native/android/libs';

export const SERVICE_CHECKS: ProjectChecks = {
  'both platforms link the billing module'(project) {
    assert.match(readAutolinkedModules(project, 'apple'), /"StoreBillingModule"/);
    assert.match(readAutolinkedModules(project, 'android'), /"app\.sorrel\.storebilling\.StoreBillingModule"/);
  },

  'both platforms link Notifee'(project) {
    for (const platform of ['ios', 'android']) {
      const output = project.runTool('expo-modules-autolinking', [
        'react-native-config',
        '--platform',
        platform,
        '--json',
      ]);
      assert.ok('@notifee/react-native' in JSON.parse(output).dependencies, `Notifee is not linked on ${platform}.`);
    }
  },

  'Gradle resolves the Notifee core artifact from node_modules only'(project) {
    const buildScript = project.readFile('android/build.gradle');
    assert.match(buildScript, new RegExp(`exclusiveContent.*${NOTIFEE_REPOSITORY_PATH}.*"app.notifee"`, 's'));
    assert.ok(project.hasFile(`${NOTIFEE_REPOSITORY_PATH}/app/notifee/core/maven-metadata.xml`));
  },

  'Android has the notification icon'(project) {
    assert.ok(project.hasFile(`${ANDROID_RESOURCE_DIRECTORY}/drawable-xxxhdpi/ic_notification.png`));
  },
};
