import { getConfig } from '@lingui/conf';
import { formatter } from '@lingui/format-po';
import { type ConfigPlugin, withPlugins } from 'expo/config-plugins';
import { readFileSync } from 'node:fs';

const { locales, pseudoLocale, catalogs } = getConfig({ cwd: __dirname });
const LANGUAGES = locales.filter((language) => language !== pseudoLocale);

function faceIdText(language: string): string | undefined {
	const filename = `${catalogs?.[0]?.path.replace('{locale}', language)}.po`;
	const messages = formatter().parse(readFileSync(filename, 'utf8'), {
		filename,
		locale: language,
		sourceLocale: 'en',
	});
	return Object.values(messages).find(({ context }) => context === 'Face ID')?.translation;
}

/** Lists the languages in each phone's per-app setting, and gives iOS its Face ID text in each. */
const withLanguages: ConfigPlugin = (config) => {
	config.locales = Object.fromEntries(
		LANGUAGES.map((language) => [
			language,
			{ ios: { NSFaceIDUsageDescription: faceIdText(language) } },
		]),
	);
	return withPlugins(config, [
		[
			'expo-localization',
			{
				supportedLocales: LANGUAGES,
				// Android would otherwise start the screen afresh at a change of language.
				allowDynamicLocaleChangesAndroid: true,
				// The system would mirror by the device's language. The app mirrors by its own.
				supportsRTL: false,
			},
		],
	]);
};

export default withLanguages;
