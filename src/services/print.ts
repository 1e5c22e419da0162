import type { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { PAGE_MARGIN, PAGE_STYLE } from '@/constants/print-style';
import { removePrintedCopies } from '@/services/files';
import { fontRules } from '@/services/print-fonts';

const A4 = { width: 595, height: 842 };
const LETTER = { width: 612, height: 792 };
const LETTER_REGIONS = ['US', 'CA', 'MX', 'CL', 'CO', 'PH'];

/** The web view that prints can't read the app's files. "Downloading" copies one out of the app. */
async function embed(font: Asset): Promise<string> {
	const { localUri, uri } = await font.downloadAsync();
	return `data:font/ttf;base64,${await new File(localUri ?? uri).base64()}`;
}

/** Android takes its margins from the style, and iOS from an option. */
export async function readPrintStyle(): Promise<string> {
	// The system's fonts will do if ours can't be read.
	const fonts = await fontRules(embed).catch(() => '');
	return Platform.OS === 'ios' ? fonts : fonts + PAGE_STYLE;
}

/** Null in a browser, whose print dialog saves the file itself. */
export async function printPdf(html: string): Promise<Uint8Array | null> {
	try {
		const { uri } = await printToFileAsync({
			html,
			...(LETTER_REGIONS.includes(getLocales()[0].regionCode ?? '') ? LETTER : A4),
			margins: {
				top: PAGE_MARGIN,
				right: PAGE_MARGIN,
				bottom: PAGE_MARGIN,
				left: PAGE_MARGIN,
			},
			// Android would otherwise print at the phone's text size.
			textZoom: 100,
		});
		return await new File(uri).bytes();
	} finally {
		removePrintedCopies();
	}
}
