import type { ComponentProps, JSX } from 'react';

import { ShownKey } from '@/components/backup/shown-key';
import { FlowPage } from '@/components/layout/flow-page';
import { PageTitle } from '@/components/layout/page-title';
import { RowCard } from '@/components/ui/group';
import { KEY_WORDS } from '@/constants/words/backup';

interface KeyPageProps extends Omit<ComponentProps<typeof FlowPage>, 'children'> {
	/** Null while a new one is being made. */
	readonly recoveryKey: string | null;
}

export function KeyPage({ recoveryKey, ...page }: KeyPageProps): JSX.Element {
	return (
		<FlowPage {...page}>
			<PageTitle title={KEY_WORDS.title} line={KEY_WORDS.explanation} />
			{recoveryKey !== null && (
				<RowCard className="px-2 py-6">
					<ShownKey recoveryKey={recoveryKey} />
				</RowCard>
			)}
		</FlowPage>
	);
}
