import type { JSX } from 'react';

import { BackupMade } from '@/components/backup/backup-made';
import { BackupOptions } from '@/components/backup/backup-options';
import { KeySetup } from '@/components/backup/key-setup';
import { BACKUP_WORDS } from '@/constants/words/backup';
import { useBackup } from '@/hooks/backup/use-backup';

export default function BackupRoute(): JSX.Element {
	const flow = useBackup();

	if (flow.step === 'options') return <BackupOptions {...flow} />;
	if (flow.step === 'made') return <BackupMade isKeyUnstored={flow.isKeyUnstored} />;
	return (
		<KeySetup
			verb={BACKUP_WORDS.save}
			onConfirmed={flow.saveWithKey}
			onCancel={flow.cancelKey}
		/>
	);
}
