import { BACKUP_FAULTS, RESTORE_WORDS } from '@/constants/words/backup';
import { REFUSALS, TROUBLE_WORDS, UNREADABLE_CAUSES } from '@/constants/words/trouble';
import { BackupError } from '@/errors/backup-error';
import { CleanupError } from '@/errors/cleanup-error';
import { RefusalError } from '@/errors/refusal-error';
import { UnreadableError } from '@/errors/unreadable-error';

/** What to tell the person. An error that isn't ours gets `otherwise`, never its own message. */
export function describeFailure(
	error: unknown,
	otherwise: string = TROUBLE_WORDS.saveFailed,
): string {
	if (error instanceof RefusalError) return REFUSALS[error.reason];
	if (error instanceof UnreadableError) return UNREADABLE_CAUSES[error.reason];
	if (error instanceof CleanupError) return TROUBLE_WORDS.leftovers;
	if (!(error instanceof BackupError)) return otherwise;
	return BACKUP_FAULTS[error.fault] + (error.place ? ` ${RESTORE_WORDS.place(error.place)}` : '');
}
