import AppWindow from 'lucide-react-native/icons/app-window';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { JSX } from 'react';

import { RowCard } from '@/components/ui/group';
import { InfoRow } from '@/components/ui/rows';
import { BROWSER_WORDS } from '@/constants/words/settings';
import { mayBeEvicted } from '@/db/room';
import { useIsStorageNearlyFull } from '@/hooks/settings/use-is-storage-nearly-full';

/** What a browser does to a journal. A phone shows nothing here. */
export function BrowserStorage(): JSX.Element | null {
	const isNearlyFull = useIsStorageNearlyFull();
	if (!isNearlyFull && !mayBeEvicted()) return null;
	return (
		<RowCard>
			{isNearlyFull && <InfoRow icon={HardDrive} {...BROWSER_WORDS.nearlyFull} />}
			{mayBeEvicted() && <InfoRow icon={AppWindow} {...BROWSER_WORDS.inTab} />}
		</RowCard>
	);
}
