import type { JSX } from 'react';

import { BackupMade } from '@/components/backup/backup-made';
import { BackupOptions } from '@/components/backup/backup-options';
import { KeySetup } from '@/components/backup/key-setup';
import { BACKUP_WORDS, FILE_WORDS } from '@/constants/words/backup';
import { useBackup } from '@/hooks/backup/use-backup';
import { useLanguage } from '@/hooks/ui/use-language';

export default function BackupRoute(): JSX.Element {
	useLanguage();
	const flow = useBackup();

	if (flow.savedTo)
		return <BackupMade savedTo={flow.savedTo} isKeyUnstored={flow.isKeyUnstored} />;
	if (!flow.needsKeyFor) return <BackupOptions {...flow} />;
	return (
		<KeySetup
			verb={flow.needsKeyFor === 'folder' ? FILE_WORDS.toFolder : BACKUP_WORDS.save}
			onConfirmed={flow.saveWithKey}
			onCancel={flow.cancelKey}
		/>
	);
}
