import compact from 'lodash/compact';

import type { NewDraft } from '@/rules/commands/many-drafts';
import { withPlainBreaks } from '@/rules/files/lists/found-list';
import { readTextList } from '@/rules/files/lists/text';
import { splitIntoDrafts } from '@/rules/long-text';
import { isBlankWriting } from '@/rules/writing';

/**
 * The reader skips a file's headings, front matter and lone numbers, but here they are the person's
 * words. So headings and numbers become items, and the rules that mark the rest go.
 */
function asPlainLine(line: string): string {
	return /^[-*_=\s]*$/.test(line) ? '' : line.replace(/^(\s*)(?:#+\s|(?=\d+[.)]\s*$))/, '$1- ');
}

/** The drafts that a title's lines make, each within the limits. The first takes the note. */
export function draftsFromLines(typed: NewDraft): NewDraft[] {
	const lines = withPlainBreaks(typed.title).split('\n').map(asPlainLine);
	return readTextList(lines.join('\n'))
		.items.flatMap(({ title, note }, index) =>
			splitIntoDrafts({
				title,
				note: compact([note, index === 0 && typed.note]).join('\n'),
				firstStep: '',
			}),
		)
		.filter((writing) => !isBlankWriting(writing));
}
