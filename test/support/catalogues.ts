import { setupI18n } from '@lingui/core';
import { formatter } from '@lingui/format-po';
import memoize from 'lodash/memoize';
import { readdirSync, readFileSync } from 'node:fs';

const FOLDER = 'src/constants/translations';

export const SHIPPED_LANGUAGES = readdirSync(FOLDER)
	.map((file) => file.replace('.po', ''))
	.filter((language) => language !== 'en-XA');

export const readCatalogue = memoize((language) =>
	Object.values(formatter().parse(readFileSync(`${FOLDER}/${language}.po`, 'utf8'), {})),
);

/** Gives a function from an English message to what that language shows for it. */
export const translator = (language) => (english, values) =>
	setupI18n({ locale: language, messages: { [language]: {} } })._(
		readCatalogue(language).find(({ message }) => message === english).translation,
		values,
	);
