import { Fragment, type JSX, type PropsWithChildren } from 'react';

import { UnreadablePage } from '@/components/shell/unreadable-page';
import { selectUnreadableReason, WAYS_OUT } from '@/state/launch-error';
import { useAppSelector } from '@/state/store';

const RESTORE_ROUTE = 'settings/restore';

interface JournalGateProps extends PropsWithChildren {
	readonly routeName: string;
}

/**
 * Shows the launch error in place of a screen that needs the journal. It does so inside the stack, so
 * that the restore page can open above it, and a link still leads where it did once the journal opens.
 */
export function JournalGate({ routeName, children }: JournalGateProps): JSX.Element {
	const reason = useAppSelector(selectUnreadableReason);
	const eraseCount = useAppSelector((state) => state.eraseCount);

	if (reason && !(routeName === RESTORE_ROUTE && WAYS_OUT[reason].includes('restore')))
		return <UnreadablePage reason={reason} />;
	return <Fragment key={eraseCount}>{children}</Fragment>;
}
