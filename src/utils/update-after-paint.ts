import { startTransition } from 'react';

import { afterPaint } from '@/utils/async';

/** For state that this frame can do without. Drawing it gives way to any tap or key. */
export function updateAfterPaint(update: () => void): void {
	void afterPaint().then(() => startTransition(update));
}
