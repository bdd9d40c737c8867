const fs = require('node:fs/promises');
const path = require('node:path');

const { withProjectBuildGradle } = require('expo/config-plugins');

const { withAndroidResource } = require('./withAndroidResource');

// Must equal SMALL_ICON_NAME in src/services/reminders/notifeeReminderScheduler.ts.
const SMALL_ICON_NAME = 'ic_notification';

// Only JavaScript names the icon, so resource shrinking would remove it.
const KEEP_ICON_XML = `<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/${SMALL_ICON_NAME}" />
`;

// The artifact app.notifee:core exists only inside the npm package. Notifee requests its version "+", so without
// `exclusiveContent` Gradle also queries every remote repository, and fails if one of them times out.
const MAVEN_REPOSITORY_BLOCK = `
allprojects {
  repositories {
    exclusiveContent {
      forRepository {
        maven { url "$rootDir/../node_modules/@notifee/react-native/android/libs" }
      }
      filter { includeGroup "app.notifee" }
    }
  }
}
`;

/** Configures Android for Notifee, which has no config plugin. `icon` is a 96 px white-on-transparent PNG. */
module.exports = function withNotifee(config, { icon }) {
  return withMavenRepository(withSmallIcon(config, icon));
};

function withSmallIcon(config, iconPath) {
  const configWithIcon = withAndroidResource(config, `drawable-xxxhdpi/${SMALL_ICON_NAME}.png`, (projectRoot) =>
    fs.readFile(path.resolve(projectRoot, iconPath)),
  );
  return withAndroidResource(configWithIcon, 'raw/notifee_keep.xml', () => KEEP_ICON_XML);
}

function withMavenRepository(config) {
  return withProjectBuildGradle(config, (gradleConfig) => {
    if (!gradleConfig.modResults.contents.includes(MAVEN_REPOSITORY_BLOCK)) {
      gradleConfig.modResults.contents += MAVEN_REPOSITORY_BLOCK;
    }
    return gradleConfig;
  });
}
