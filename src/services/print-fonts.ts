import { DMSerifDisplay_400Regular } from '@expo-google-fonts/dm-serif-display/400Regular';
import { GoogleSansFlex_400Regular } from '@expo-google-fonts/google-sans-flex/400Regular';
import { LibreBaskerville_400Regular } from '@expo-google-fonts/libre-baskerville/400Regular';
import { Asset } from 'expo-asset';

const FACES = {
	'Setdown Display': DMSerifDisplay_400Regular,
	'Setdown Text': GoogleSansFlex_400Regular,
	'Setdown Book': LibreBaskerville_400Regular,
};

/** With `swap`, a page that is printed before a face has loaded still has its words. */
export async function fontRules(addressOf: (font: Asset) => Promise<string>): Promise<string> {
	const rules = Object.entries(FACES).map(async ([family, font]) => {
		const address = await addressOf(Asset.fromModule(font));
		return `@font-face { font-family: '${family}'; font-display: swap; src: url("${address}"); }`;
	});
	return (await Promise.all(rules)).join('');
}
