import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import type { JSX } from 'react';

import { SaveButtons } from '@/components/backup/save-buttons';
import { FlowPage } from '@/components/layout/flow-page';
import { PageTitle } from '@/components/layout/page-title';
import { RowCard } from '@/components/ui/group';
import { SwitchRow } from '@/components/ui/switch-row';
import { TaskStatus } from '@/components/ui/task-status';
import { BACKUP_WORDS } from '@/constants/words/backup';
import type { BackupFlow } from '@/hooks/backup/use-backup';

export function BackupOptions({
	isEncrypted,
	setIsEncrypted,
	task,
	save,
}: BackupFlow): JSX.Element {
	const label = isEncrypted ? BACKUP_WORDS.save : BACKUP_WORDS.savePlain;
	return (
		<FlowPage footer={<SaveButtons label={label} onSave={save} />}>
			<PageTitle title={BACKUP_WORDS.action} line={BACKUP_WORDS.introduction} />
			<RowCard>
				<SwitchRow
					icon={isEncrypted ? LockKeyhole : LockKeyholeOpen}
					title={BACKUP_WORDS.encrypt}
					line={isEncrypted ? BACKUP_WORDS.encryptedLine : BACKUP_WORDS.plainLine}
					isOn={isEncrypted}
					onChange={setIsEncrypted}
					// It must not say "encrypted" over a plain file that is on its way.
					disabled={task.progress !== null}
				/>
			</RowCard>
			<TaskStatus {...task} className="px-1" />
		</FlowPage>
	);
}
