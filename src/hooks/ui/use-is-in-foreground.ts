import { useState } from 'react';

import { useAppStateChange } from '@/hooks/ui/use-app-state-change';

export function useIsInForeground(): boolean {
	const [isInForeground, setIsInForeground] = useState(true);
	useAppStateChange(setIsInForeground);
	return isInForeground;
}
