import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { JSX } from 'react';

import { AppText } from '@/components/ui/app-text';
import { RowCard } from '@/components/ui/group';
import { InfoRow } from '@/components/ui/rows';
import { BROWSER_WORDS } from '@/constants/words/settings';
import { mayBeEvicted } from '@/db/room';
import { useIsStorageNearlyFull } from '@/hooks/settings/use-is-storage-nearly-full';

/** What a browser does to a journal. A phone shows nothing here. */
export function BrowserStorage(): JSX.Element {
	const isNearlyFull = useIsStorageNearlyFull();
	return (
		<>
			{mayBeEvicted() && (
				<AppText kind="caption" className="-mt-3 px-1">
					{BROWSER_WORDS.inTab}
				</AppText>
			)}
			{isNearlyFull && (
				<RowCard>
					<InfoRow icon={HardDrive} {...BROWSER_WORDS.nearlyFull} />
				</RowCard>
			)}
		</>
	);
}
