import compact from 'lodash/compact';
import { Platform } from 'react-native';

import { BACKUP_FAULTS, UNMADE_FAULTS } from '@/constants/words/backup-faults';
import { FILE_PARTS, PLACE_WORDS, RECORD_WORDS, ROW_FIELDS } from '@/constants/words/backup-places';
import { COMMON_WORDS } from '@/constants/words/common';
import { LIST_FAULTS } from '@/constants/words/list-faults';
import { REFUSALS, TROUBLE_WORDS, UNREADABLE_CAUSES } from '@/constants/words/trouble';
import { BackupError, UnmadeBackupError } from '@/errors/backup-error';
import { CleanupError } from '@/errors/cleanup-error';
import { ListError } from '@/errors/list-error';
import { RefusalError } from '@/errors/refusal-error';
import { UnreadableError } from '@/errors/unreadable-error';
import type { Place, RecordName } from '@/types/backup-place';
import { isolate } from '@/utils/direction';
import { verbatim } from '@/utils/localised';
import { isDatabaseCorrupt, isStorageFull } from '@/utils/storage-errors';

function describePlace(place: Place): string {
	if ('line' in place) return PLACE_WORDS.line(place.line);
	if ('part' in place) return FILE_PARTS[place.part];
	const { section, list, index, field } = place;
	const inList = { ...PLACE_WORDS.journal, ...PLACE_WORDS[section] }[list];
	return inList(PLACE_WORDS.ordinal(index + 1), field && ROW_FIELDS[field]);
}

function describeRecord({ list, title, day }: RecordName): string {
	return RECORD_WORDS[list](verbatim(isolate(title || RECORD_WORDS.untitled)), day);
}

function sentences(first: string, second?: string): string {
	return second ? COMMON_WORDS.sentences(first, second) : first;
}

/** What to tell the person. An error that isn't ours gets `otherwise`, never its own message. */
export function describeFailure(
	error: unknown,
	otherwise: string = TROUBLE_WORDS.saveFailed,
): string {
	if (error instanceof RefusalError) return REFUSALS[error.reason];
	if (error instanceof UnreadableError) return UNREADABLE_CAUSES[error.reason];
	if (error instanceof CleanupError) return TROUBLE_WORDS.leftovers;
	if (error instanceof BackupError)
		return sentences(BACKUP_FAULTS[error.fault], error.place && describePlace(error.place));
	if (error instanceof UnmadeBackupError)
		return sentences(UNMADE_FAULTS[error.fault], error.record && describeRecord(error.record));
	if (error instanceof ListError)
		return sentences(LIST_FAULTS[error.fault], error.line ? PLACE_WORDS.line(error.line) : '');
	return otherwise;
}

function describeRemedy(error: unknown): string | null {
	if (isDatabaseCorrupt(error)) return TROUBLE_WORDS.corrupt;
	return isStorageFull(error)
		? TROUBLE_WORDS.full[Platform.OS === 'web' ? 'browser' : 'phone']
		: null;
}

/** Where storage refused the write, it adds a line for what didn't happen, and one for what to do. */
export function describeWriteFailure(error: unknown, notDone?: string): string {
	const lines = compact([TROUBLE_WORDS.saveFailed, notDone, describeRemedy(error)]);
	return describeFailure(error, lines.join('\n'));
}
