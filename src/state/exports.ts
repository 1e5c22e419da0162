import { journalCopy, matterCopy } from '@/rules/files/readable-copy';
import { toJournal } from '@/rules/open-journal';
import { createBackupFile } from '@/services/backup';
import { readClock } from '@/services/clock';
import { sendFile } from '@/services/files';
import { saveBackupState } from '@/state/backup-slice';
import { listEvents, readAll } from '@/state/reads';
import { selectEntriesOf } from '@/state/selectors';
import type { AppThunk } from '@/state/store';
import type { Matter } from '@/types/journal';
import { succeeds } from '@/utils/async';
import { createDateFormats } from '@/utils/date-format';

export function sendBackup(recoveryKey: string | null, signal: AbortSignal): AppThunk {
	return async (dispatch) => {
		const file = await createBackupFile(await dispatch(readAll()), recoveryKey);
		signal.throwIfAborted();
		await sendFile(file);
		// The file has gone, so a full store must not make the backup look failed.
		await succeeds(dispatch(saveBackupState({ lastBackupAt: readClock().at })));
	};
}

/** One matter as Markdown, or the whole journal where `matter` is left out. */
export function sendReadableCopy(hasHistory: boolean, matter?: Matter): AppThunk {
	return async (dispatch, getState) => {
		const state = getState();
		const dates = createDateFormats(state.clock);
		let text: string;
		if (matter) {
			const events = hasHistory ? await dispatch(listEvents(matter.id)) : [];
			text = matterCopy(matter, selectEntriesOf(state, matter.id), events, dates);
		} else {
			text = journalCopy(
				hasHistory ? await dispatch(readAll()) : toJournal(state.journal),
				dates,
			);
		}
		const name = `setdown-${matter ? 'matter' : 'journal'}-${readClock().localDate}.md`;
		await sendFile({ name, mimeType: 'text/markdown', text: `${text}\n` });
	};
}

export function sendStoredValues(): AppThunk {
	return async (_dispatch, _getState, store) =>
		sendFile({
			name: `setdown-stored-${readClock().localDate}.json`,
			mimeType: 'application/json',
			text: JSON.stringify(
				{ format: 'setdown-stored-values', values: await store.readStored() },
				null,
				'\t',
			),
		});
}
