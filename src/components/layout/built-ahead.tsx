import { useIsFocused } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { updateAfterPaint } from '@/utils/update-after-paint';

/** Builds a tab behind the one in view, giving way to any tap, so that it is ready when it is chosen. */
export function BuiltAhead({ children }: PropsWithChildren): ReactNode {
	const isInView = useIsFocused();
	const [isBuilt, setIsBuilt] = useState(isInView);
	if (isInView && !isBuilt) setIsBuilt(true);
	useEffect(() => updateAfterPaint(() => setIsBuilt(true)), []);
	return isBuilt && children;
}
