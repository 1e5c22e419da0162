import type { JSX } from 'react';

import { ScreenStack } from '@/components/layout/screen-stack';
import { JournalGate } from '@/components/shell/journal-gate';
import { ScreenFrame } from '@/components/shell/screen-frame';

const MODALS = ['capture'];
const SHEETS = ['picker', 'step'];

export function AppStack(): JSX.Element {
	return (
		<ScreenStack
			modals={MODALS}
			sheets={SHEETS}
			screenLayout={({ route, children }) => (
				<ScreenFrame>
					<JournalGate routeName={route.name}>{children}</JournalGate>
				</ScreenFrame>
			)}
		/>
	);
}
