import { useState } from 'react';

import { useAppSelector } from '@/state/store';
import type { CopyChoices } from '@/types/copy';

/** Never remembered, so that what was meant for one reader doesn't go to the next. */
export function useCopyChoices(
	matterId?: string,
): readonly [CopyChoices, (change: Partial<CopyChoices>) => void] {
	const matters = useAppSelector((state) => state.journal.matters);
	const [choices, setChoices] = useState<CopyChoices>(() => ({
		matterIds: new Set(matterId ? [matterId] : matters.map(({ id }) => id)),
		period: { kind: 'all' },
		hasDrafts: false,
		hasHistory: false,
	}));
	return [choices, (change) => setChoices((old) => ({ ...old, ...change }))];
}
