import { toHtml } from '@/rules/files/readable-copy/to-html';
import { toMarkdown } from '@/rules/files/readable-copy/to-markdown';
import { createBackupFile } from '@/services/backup';
import { readClock } from '@/services/clock';
import { printPdf, readPrintStyle } from '@/services/print';
import { adoptRecoveryKey, saveBackupState } from '@/state/backup-slice';
import { readAll } from '@/state/reads';
import type { AppThunk } from '@/state/store';
import type { CopyBlock } from '@/types/copy';
import type { FileToSend, OutgoingFile } from '@/types/files';
import { succeeds } from '@/utils/async';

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

function copyName(): string {
	return `setdown-copy-${readClock().localDate}`;
}

export function makeMarkdownCopy(blocks: readonly CopyBlock[]): AppThunk<OutgoingFile> {
	return async () => ({
		name: `${copyName()}.md`,
		mimeType: 'text/markdown',
		text: toMarkdown(blocks),
	});
}

export function makePdfCopy(blocks: readonly CopyBlock[]): AppThunk<FileToSend | null> {
	return async () => {
		const name = copyName();
		const bytes = await printPdf(toHtml(blocks, name, await readPrintStyle()));
		return bytes && { name: `${name}.pdf`, mimeType: 'application/pdf', bytes };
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
