const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

const MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

/** Only debug builds use the network, to reach the development server. */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (project) => {
      const folder = join(project.modRequest.platformProjectRoot, 'app/src/release');
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, 'AndroidManifest.xml'), MANIFEST);
      return project;
    },
  ]);
