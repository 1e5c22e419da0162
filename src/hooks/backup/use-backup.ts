import { useState } from 'react';

import { type FileSaving, useFileSaving } from '@/hooks/file/use-file-saving';
import { selectRecoveryKey } from '@/state/backup-slice';
import { makeBackup, recordBackup } from '@/state/exports';
import { useAppSelector } from '@/state/store';
import type { Destination } from '@/types/files';

export interface BackupFlow extends Omit<FileSaving, 'save'> {
	/** Where the file will go once a key is confirmed. Null unless one is being asked for. */
	readonly needsKeyFor: Destination | null;
	readonly isEncrypted: boolean;
	/** The file was sealed with a key that the person has, and this device couldn't store. */
	readonly isKeyUnstored: boolean;
	readonly setIsEncrypted: (isEncrypted: boolean) => void;
	readonly save: (destination: Destination) => void;
	readonly saveWithKey: (key: string) => void;
	readonly cancelKey: () => void;
}

export function useBackup(): BackupFlow {
	const saving = useFileSaving(recordBackup);
	const storedKey = useAppSelector(selectRecoveryKey);
	const [confirmedKey, setConfirmedKey] = useState<string | null>(null);
	const [needsKeyFor, setNeedsKeyFor] = useState<Destination | null>(null);
	const [isEncrypted, setIsEncrypted] = useState(true);

	function save(destination: Destination): void {
		const key = storedKey ?? confirmedKey;
		if (isEncrypted && !key) setNeedsKeyFor(destination);
		else saving.save(makeBackup(isEncrypted ? key : null), destination);
	}

	function saveWithKey(key: string): void {
		setConfirmedKey(key);
		setNeedsKeyFor(null);
		if (needsKeyFor) saving.save(makeBackup(key), needsKeyFor);
	}

	return {
		...saving,
		needsKeyFor,
		isEncrypted,
		isKeyUnstored: isEncrypted && !storedKey,
		setIsEncrypted,
		save,
		saveWithKey,
		cancelKey: () => setNeedsKeyFor(null),
	};
}
