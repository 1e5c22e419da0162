import escapeRegExp from 'lodash/escapeRegExp';
import memoize from 'lodash/memoize';

import { readCatalogue } from './catalogues';

const englishPatterns = memoize((language) =>
	readCatalogue(language)
		.filter(({ message, translation }) => message !== translation && /^[A-Z]/.test(message))
		.map(({ message }) => {
			const fixedParts = message.replaceAll("''", "'").split(/{\w+}/);
			return new RegExp(`^${fixedParts.map(escapeRegExp).join('.+')}$`);
		}),
);

/** What is shown or spoken in English after a change of language. A passing toast may stay as it was. */
export async function leftInEnglish(page) {
	const { language, texts } = await page.evaluate(() => ({
		language: document.documentElement.lang,
		texts: [...document.body.querySelectorAll('*')]
			.filter((element) => !element.closest('.pointer-events-none > [role=alert]'))
			.flatMap((element) => [
				element.ariaLabel,
				element.placeholder,
				element.firstChild?.data,
			])
			.filter(Boolean),
	}));
	return texts.filter((text) => englishPatterns(language).some((pattern) => pattern.test(text)));
}

/** Words of the interface that are too long for their place, and so run on to the next line. */
export async function brokenWords(page) {
	const { language, words } = await page.evaluate(() => {
		const broken = [];
		const range = document.createRange();
		const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
		for (let node = walker.nextNode(); node; node = walker.nextNode()) {
			if (!node.parentElement.checkVisibility({ visibilityProperty: true })) continue;
			// Chinese and Japanese may break between any two characters.
			for (const word of node.data.matchAll(/(?:(?![\u3000-\u9fff])[\p{L}\p{M}])+/gu)) {
				range.setStart(node, word.index);
				range.setEnd(node, word.index + word[0].length);
				const tops = [...range.getClientRects()]
					.filter(({ width }) => width > 0)
					.map(({ top }) => top);
				if (Math.max(...tops) - Math.min(...tops) > 8) broken.push(word[0]);
			}
		}
		return { language: document.documentElement.lang, words: broken };
	});
	return words.filter((word) =>
		readCatalogue(language).some(({ translation }) => translation.includes(word)),
	);
}
