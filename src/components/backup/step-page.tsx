import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { JSX, PropsWithChildren, ReactNode } from 'react';

import { Page, PageBody, TopBar } from '@/components/layout/page';
import { IconButton } from '@/components/ui/icon-button';
import { COMMON_WORDS } from '@/constants/words/common';

interface StepPageProps extends PropsWithChildren {
	/** The step's buttons, which stay in view. */
	readonly footer?: ReactNode;
	/** Left out, Back leaves the page. */
	readonly onBack?: () => void;
}

/** One step of backing up or restoring. */
export function StepPage({ footer, onBack = router.back, children }: StepPageProps): JSX.Element {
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
