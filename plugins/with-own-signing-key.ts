import { type ConfigPlugin, withAppBuildGradle } from 'expo/config-plugins';

const APPLY = "apply from: '../../plugins/release-signing.gradle'\n";

/** Expo's template signs a release with a debug key that anyone has. */
const withOwnSigningKey: ConfigPlugin = (config) =>
	withAppBuildGradle(config, (mod) => {
		if (!mod.modResults.contents.includes(APPLY)) mod.modResults.contents += `\n${APPLY}`;
		return mod;
	});

export default withOwnSigningKey;
