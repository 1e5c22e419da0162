import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import type { JSX } from 'react';

import { LinkRow } from '@/components/ui/rows';
import { BACKUP_WORDS } from '@/constants/words/backup';
import { selectDateFormats } from '@/state/selectors';
import { useAppSelector } from '@/state/store';

export function BackupRow(): JSX.Element {
	const lastAt = useAppSelector((state) => state.backup.lastBackupAt);
	const dates = useAppSelector(selectDateFormats);
	return (
		<LinkRow
			icon={FileUp}
			title={BACKUP_WORDS.action}
			line={lastAt ? BACKUP_WORDS.lastMade(dates.dayOf(lastAt)) : BACKUP_WORDS.actionLine}
			onPress={() => router.navigate('/settings/backup')}
		/>
	);
}
