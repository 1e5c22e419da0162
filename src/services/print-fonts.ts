import { DMSerifDisplay_400Regular } from '@expo-google-fonts/dm-serif-display/400Regular';
import { GoogleSansFlex_400Regular } from '@expo-google-fonts/google-sans-flex/400Regular';
import { LibreBaskerville_400Regular } from '@expo-google-fonts/libre-baskerville/400Regular';
import { Asset } from 'expo-asset';

/** Under the app's own names: in a frame, Firefox loads only the faces that the page has already. */
const FACES = {
	DMSerifDisplay_400Regular,
	GoogleSansFlex_400Regular,
	LibreBaskerville_400Regular,
};

/** With `swap`, a page that is printed before a face has loaded still has its words. */
export async function fontRules(addressOf: (font: Asset) => Promise<string>): Promise<string> {
	const rules = Object.entries(FACES).map(async ([family, font]) => {
		const address = await addressOf(Asset.fromModule(font));
		return `@font-face { font-family: '${family}'; font-display: swap; src: url("${address}"); }`;
	});
	return (await Promise.all(rules)).join('');
}
