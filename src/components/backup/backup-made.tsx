import { router } from 'expo-router';
import BookDashed from 'lucide-react-native/icons/book-dashed';
import FileCheck from 'lucide-react-native/icons/file-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { JSX } from 'react';
import { Platform } from 'react-native';

import { FlowPage } from '@/components/layout/flow-page';
import { RowCard } from '@/components/ui/group';
import { PillButton } from '@/components/ui/pill-button';
import { QuietNotice } from '@/components/ui/quiet-notice';
import { InfoRow } from '@/components/ui/rows';
import { BACKUP_WORDS } from '@/constants/words/backup';
import { COMMON_WORDS } from '@/constants/words/common';
import { selectHasDamage } from '@/state/damage-slice';
import { useAppSelector } from '@/state/store';
import type { Destination } from '@/types/files';

const DEVICE = Platform.OS === 'web' ? 'browser' : 'phone';

interface BackupMadeProps {
	readonly savedTo: Destination;
	readonly isKeyUnstored: boolean;
}

export function BackupMade({ savedTo, isKeyUnstored }: BackupMadeProps): JSX.Element {
	const hasDamage = useAppSelector(selectHasDamage);
	return (
		<FlowPage footer={<PillButton label={COMMON_WORDS.done} onPress={router.back} />}>
			<QuietNotice
				isAnnounced
				level={1}
				icon={FileCheck}
				title={BACKUP_WORDS.made}
				line={BACKUP_WORDS.madeLine[savedTo === 'folder' ? 'folder' : DEVICE]}
			>
				{(hasDamage || isKeyUnstored) && (
					<RowCard className="self-stretch">
						{hasDamage && (
							<InfoRow
								icon={BookDashed}
								title={BACKUP_WORDS.withDamage}
								line={BACKUP_WORDS.withDamageLine}
							/>
						)}
						{isKeyUnstored && (
							<InfoRow
								icon={KeyRound}
								title={BACKUP_WORDS.keyNotStored}
								line={BACKUP_WORDS.keyNotStoredLine}
							/>
						)}
					</RowCard>
				)}
			</QuietNotice>
		</FlowPage>
	);
}
