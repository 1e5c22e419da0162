import type { JSX } from 'react';

import { RestoreFile } from '@/components/backup/restore-file';
import { RestoreKey } from '@/components/backup/restore-key';
import { RestorePreviewPage } from '@/components/backup/restore-preview-page';
import { useBackupCheck } from '@/hooks/backup/use-backup-check';
import { useLanguage } from '@/hooks/ui/use-language';

export default function RestoreRoute(): JSX.Element {
	useLanguage();
	const { backup, task, chooseFile, unseal } = useBackupCheck();

	if (!backup) return <RestoreFile task={task} onChoose={chooseFile} />;
	if ('preview' in backup) return <RestorePreviewPage backup={backup} />;
	return <RestoreKey task={task} onSubmit={(typedKey) => unseal(backup, typedKey)} />;
}
