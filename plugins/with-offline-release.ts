import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

/** Takes the network from release builds only, since a development build needs it to reach Metro. */
const withOfflineRelease: ConfigPlugin = (config) =>
	withDangerousMod(config, [
		'android',
		async (mod) => {
			const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/release');
			await mkdir(folder, { recursive: true });
			await writeFile(path.join(folder, 'AndroidManifest.xml'), RELEASE_MANIFEST);
			return mod;
		},
	]);

export default withOfflineRelease;
