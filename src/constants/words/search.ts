import { msg, plural, t } from '@lingui/core/macro';

import { localised } from '@/utils/localised';

export const SEARCH_WORDS = localised({
	clear: msg`Clear search`,
	noMatch: msg`Nothing matches`,
	noMatchLine: msg`Try fewer words, or different ones.`,
	foundIn: (list: string, otherList?: string): string =>
		otherList
			? t`Found in ${list} and ${otherList}`
			: t({ message: `Found in ${list}`, comment: 'A list is Active, Done or Archived.' }),
	notHere: msg`Nothing in this list has those words.`,
	inFirstStep: msg`In the first step`,
	tooLong: (limit: number): string =>
		plural(limit, {
			one: 'A search can be up to # character.',
			other: 'A search can be up to # characters.',
		}),
	matchesIn: (count: number, list: string): string =>
		plural(count, { one: `# match in ${list}`, other: `# matches in ${list}` }),
});
