import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { JSX, PropsWithChildren, ReactNode } from 'react';

import { Page, PageBody, TopBar } from '@/components/layout/page';
import { IconButton } from '@/components/ui/icon-button';
import { COMMON_WORDS } from '@/constants/words/common';

interface FlowPageProps extends PropsWithChildren {
	/** Its buttons, which stay in view. */
	readonly footer?: ReactNode;
	/** Left out, Back leaves the page. */
	readonly onBack?: () => void;
}

/** One of a run of pages, as in backing up or bringing in a list. */
export function FlowPage({ footer, onBack = router.back, children }: FlowPageProps): JSX.Element {
	const back = <IconButton icon={ChevronLeft} label={COMMON_WORDS.back} onPress={onBack} />;
	return (
		<Page>
			<TopBar leading={back} />
			<PageBody isReadOnly footer={footer}>
				{children}
			</PageBody>
		</Page>
	);
}
