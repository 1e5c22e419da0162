import uniqBy from 'lodash/uniqBy';

import { LIMITS } from '@/constants/limits';
import { UnmadeBackupError } from '@/errors/backup-error';
import { type BackupContents, checkContents } from '@/rules/files/backup-contents';
import type { Backup } from '@/rules/files/backup-file';
import { findMatter } from '@/rules/open-journal';
import { draftHeadline } from '@/rules/writing';
import type { RecordName, RowPlace } from '@/types/backup-place';
import type { Draft, Matter, WholeJournal } from '@/types/journal';
import { takeCharacters } from '@/utils/characters';
import { isFarDate } from '@/utils/local-date';
import { splitWaiting } from '@/utils/waiting';

function distinct<Row>(rows: readonly Row[]): Row[] {
	return uniqBy(rows, (row) => JSON.stringify(row));
}

/** Mends the faults that cost no word to mend: a row held twice, and a focus on a closed matter. */
function mended({ drafts, matters, entries, events, focusMatterId }: WholeJournal): WholeJournal {
	return {
		drafts: distinct(drafts),
		matters: distinct(matters),
		entries: distinct(entries),
		events: distinct(events),
		focusMatterId:
			findMatter(matters, focusMatterId)?.status === 'active' ? focusMatterId : null,
	};
}

/** The row failed its check, so a field of it may be missing. */
function titleOf(row: Partial<Draft | Matter> = {}): string {
	const headline = draftHeadline({
		title: String(row.title ?? ''),
		note: String(row.note ?? ''),
		firstStep: String(row.firstStep ?? ''),
	});
	return takeCharacters(headline, LIMITS.title);
}

function nameRecord(journal: WholeJournal, { section, list, index }: RowPlace): RecordName {
	if (section === 'waiting') return { list: section, title: '', day: '' };
	if (list === 'drafts' || list === 'matters')
		return { list, title: titleOf(journal[list][index]), day: '' };

	const matter = findMatter(journal.matters, journal[list][index]?.matterId ?? null);
	const day = list === 'entries' ? journal.entries[index]?.localDate : undefined;
	return { list, title: titleOf(matter), day: day ?? '' };
}

/** What to put in a file so that it will restore, or an `UnmadeBackupError`. */
export function restorableContents({ exportedAt, journal }: Backup): BackupContents {
	if (isFarDate(exportedAt)) throw new UnmadeBackupError('far-clock');

	const asStored = checkContents({ exportedAt, ...splitWaiting(journal) });
	if (!('fault' in asStored)) return asStored;

	const split = splitWaiting(mended(journal));
	const checked = checkContents({ exportedAt, ...split });
	if (!('fault' in checked)) return checked;

	const { fault, place } = checked;
	throw new UnmadeBackupError(
		fault,
		'list' in place ? nameRecord(split.journal, place) : undefined,
	);
}
