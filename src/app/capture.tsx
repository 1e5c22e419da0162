import X from 'lucide-react-native/icons/x';
import type { JSX } from 'react';
import { Platform } from 'react-native';

import { Page, PageBody, TopBar } from '@/components/layout/page';
import { Heading } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { PillButton } from '@/components/ui/pill-button';
import { LeaveGuard } from '@/components/writing/leave-guard';
import { NotSaved } from '@/components/writing/not-saved';
import { WritingField } from '@/components/writing/writing-field';
import { COMMON_WORDS } from '@/constants/words/common';
import { DRAFT_WORDS } from '@/constants/words/drafts';
import { useCapture } from '@/hooks/draft/use-capture';

/** iOS opens a modal below the status bar. */
const INSETS = Platform.select({ ios: { top: 0 } });

export default function CaptureRoute(): JSX.Element {
	const capture = useCapture();
	const { form, close, discardAndLeave } = capture;

	const footer = (
		<>
			{form.hasFailed && <NotSaved onRetry={form.keepNow} onDiscard={discardAndLeave} />}
			<PillButton label={DRAFT_WORDS.keep} onPress={close} />
		</>
	);

	return (
		<Page insets={INSETS}>
			<LeaveGuard {...capture} />
			<TopBar
				leading={
					<Heading level={1} kind="label" className="flex-1 pl-4">
						{COMMON_WORDS.capture}
					</Heading>
				}
			>
				<IconButton icon={X} label={COMMON_WORDS.close} onPress={close} />
			</TopBar>
			<PageBody className="gap-2 pt-2" footer={footer}>
				<WritingField isDraft autoFocus form={form} field="title" />
				<WritingField isDraft form={form} field="note" />
			</PageBody>
		</Page>
	);
}
