import mapValues from 'lodash/mapValues';

import type { CommandContext } from '@/rules/commands/events';
import { entryOn, findMatter } from '@/rules/open-journal';
import type { ChangeSet } from '@/types/change-set';
import type { OpenJournal } from '@/types/journal';
import type { TextField, TextOwner, Texts, UnsavedText } from '@/types/unsaved-text';
import { toOneLine } from '@/utils/text';

type SomeTexts = Partial<Texts<TextField>>;

function rowsFor({ unsaved }: OpenJournal, { ownerId, day }: TextOwner): UnsavedText[] {
	return unsaved.filter((row) => row.ownerId === ownerId && row.day === day);
}

export function unsavedTexts(journal: OpenJournal, owner: TextOwner): SomeTexts {
	return Object.fromEntries(rowsFor(journal, owner).map(({ field, text }) => [field, text]));
}

export function discardText(
	journal: OpenJournal,
	owner: TextOwner,
	fields: readonly string[],
): ChangeSet {
	const unsaved = rowsFor(journal, owner).filter(({ field }) => fields.includes(field));
	return unsaved.length > 0 ? { removed: { unsaved } } : {};
}

/** Gives each of these fields this unsaved text, or none where it is undefined. */
export function setUnsaved(
	journal: OpenJournal,
	owner: TextOwner,
	texts: SomeTexts,
	{ at }: CommandContext,
): ChangeSet {
	const before = unsavedTexts(journal, owner);
	const fields = (Object.keys(texts) as TextField[]).filter(
		(name) => texts[name] !== before[name],
	);
	const unsaved = fields.flatMap((field) => {
		const id = [owner.ownerId, field, owner.day].join('/');
		const text = texts[field];
		return text === undefined ? [] : { id, ...owner, field, text, updatedAt: at };
	});
	return fields.length > 0 ? { added: { unsaved }, ...discardText(journal, owner, fields) } : {};
}

/** Keeps what is typed about a matter or one of its days, where that differs from what is saved. */
export function keepText(
	journal: OpenJournal,
	owner: TextOwner,
	texts: SomeTexts,
	context: CommandContext,
): ChangeSet {
	const matter = findMatter(journal.matters, owner.ownerId);
	if (!matter) return {};

	const entryNote = entryOn(journal, matter.id, owner.day ?? '')?.note;
	const saved = { ...matter, entryNote, nextStep: '' };
	const isSaved = (text: string, field: TextField): boolean =>
		(field === 'entryNote' ? toOneLine(text) : text.trim()) === (saved[field] ?? '');
	const differing = mapValues(texts, (text = '', field) =>
		isSaved(text, field as TextField) ? undefined : text,
	);
	return setUnsaved(journal, owner, differing, context);
}

/** One change set of two that touch different tables. */
export function together(one: ChangeSet, other: ChangeSet): ChangeSet {
	if (!other.added && !other.removed) return one;
	return {
		...one,
		added: { ...one.added, ...other.added },
		removed: { ...one.removed, ...other.removed },
	};
}
