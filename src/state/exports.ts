import { journalCopy, matterCopy } from '@/rules/files/readable-copy';
import { toJournal } from '@/rules/open-journal';
import { createBackupFile } from '@/services/backup';
import { readClock } from '@/services/clock';
import { adoptRecoveryKey, saveBackupState } from '@/state/backup-slice';
import { listEvents, readAll } from '@/state/reads';
import { selectEntriesOf } from '@/state/selectors';
import type { AppThunk } from '@/state/store';
import type { OutgoingFile } from '@/types/files';
import type { Matter } from '@/types/journal';
import { succeeds } from '@/utils/async';
import { createDateFormats } from '@/utils/date-format';

export function makeBackup(recoveryKey: string | null): AppThunk<OutgoingFile> {
	return async (dispatch) => {
		// A full device needs its backup most, so a key that can't be stored doesn't stop one.
		if (recoveryKey) await succeeds(dispatch(adoptRecoveryKey(recoveryKey)));
		return createBackupFile(await dispatch(readAll()), recoveryKey);
	};
}

/** The file has gone by now, so a full store must not make the backup look failed. */
export const recordBackup: AppThunk = async (dispatch) => {
	await succeeds(dispatch(saveBackupState({ lastBackupAt: readClock().at })));
};

/** One matter as Markdown, or the whole journal where `matter` is left out. */
export function makeReadableCopy(hasHistory: boolean, matter?: Matter): AppThunk<OutgoingFile> {
	return async (dispatch, getState) => {
		const state = getState();
		const dates = createDateFormats(state.clock);
		let text: string;
		if (matter) {
			const events = hasHistory ? await dispatch(listEvents(matter.id)) : [];
			text = matterCopy(matter, selectEntriesOf(state, matter.id), events, dates);
		} else {
			const journal = hasHistory ? await dispatch(readAll()) : toJournal(state.journal);
			text = journalCopy({ ...journal, drafts: [] }, dates);
		}
		const name = `setdown-${matter ? 'matter' : 'journal'}-${readClock().localDate}.md`;
		return { name, mimeType: 'text/markdown', text: `${text}\n` };
	};
}

export const makeStoredValuesFile: AppThunk<OutgoingFile> = async (
	_dispatch,
	_getState,
	store,
) => ({
	name: `setdown-stored-${readClock().localDate}.json`,
	mimeType: 'application/json',
	text: JSON.stringify(
		{ format: 'setdown-stored-values', values: await store.readStored() },
		null,
		'\t',
	),
});
