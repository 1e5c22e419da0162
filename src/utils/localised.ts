import { i18n, type MessageDescriptor } from '@lingui/core';
import mapValues from 'lodash/mapValues';

import { messages } from '@/constants/translations/en.po';
import '@/utils/plural-rules';

// English is built in, so that there are words before any other language has loaded, or if it can't.
if (!i18n.locale) i18n.loadAndActivate({ locale: 'en', messages });

type Localised<Words> = Words extends MessageDescriptor
	? string
	: Words extends string | ((...values: never[]) => string)
		? Words
		: { readonly [Name in keyof Words]: Localised<Words[Name]> };

function translate({ id, message, values }: MessageDescriptor): string {
	const written =
		values &&
		mapValues(values, (value) => (typeof value === 'number' ? i18n.number(value) : value));
	return i18n._(id, written, { message });
}

/**
 * Turns each message into a property that reads in the language of the moment. So read one where
 * it is shown or said, and never into a constant.
 */
export function localised<const Words extends object>(words: Words): Localised<Words> {
	const properties = Object.entries(words).map(([name, word]) => [
		name,
		typeof word.id === 'string'
			? { enumerable: true, get: () => translate(word) }
			: { enumerable: true, value: typeof word === 'object' ? localised(word) : word },
	]);
	return Object.defineProperties({}, Object.fromEntries(properties)) as Localised<Words>;
}

/**
 * Text on its way into a message. Lingui decodes anything like \x41 in the finished sentence, even in
 * what a person wrote, so their backslashes go in encoded.
 */
export function verbatim(text: string): string {
	return text.replaceAll('\\', '\\x5c');
}
