const fs = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** Writes the result of `getContent(projectRoot)` to `resourcePath`, which is relative to the app's res/ directory. */
function withAndroidResource(config, resourcePath, getContent) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot, projectRoot } = modConfig.modRequest;
      const filePath = path.join(platformProjectRoot, 'app/src/main/res', resourcePath);
      await fs.mkdir(path.dirname(filePath), { recursive: true });
      await fs.writeFile(filePath, await getContent(projectRoot));
      return modConfig;
    },
  ]);
}

module.exports = { withAndroidResource };
