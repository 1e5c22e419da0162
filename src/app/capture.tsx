import X from 'lucide-react-native/icons/x';
import type { JSX } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';

import { AddAnotherButton } from '@/components/draft/add-another-button';
import { KeepLinesButton } from '@/components/draft/keep-lines-button';
import { Page, PageBody, TopBar } from '@/components/layout/page';
import { Heading } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { Message } from '@/components/ui/message';
import { PillButton } from '@/components/ui/pill-button';
import { LeaveGuard } from '@/components/writing/leave-guard';
import { NotSaved } from '@/components/writing/not-saved';
import { WritingField } from '@/components/writing/writing-field';
import { COMMON_WORDS } from '@/constants/words/common';
import { DRAFT_WORDS } from '@/constants/words/drafts';
import { useCapture } from '@/hooks/draft/use-capture';
import { useLanguage } from '@/hooks/ui/use-language';

/** iOS opens a modal below the status bar. */
const INSETS = Platform.select({ ios: { top: 0 } });

/** In a shorter window, or with larger text, only "Keep as draft" stays above the keyboard. */
const ROOMY_HEIGHT = 600;

export default function CaptureRoute(): JSX.Element {
	useLanguage();
	const capture = useCapture();
	const { form, keptCount, close, keepAndAddAnother, discardAndLeave } = capture;
	const { height, fontScale } = useWindowDimensions();
	const hasRoom = height / fontScale >= ROOMY_HEIGHT;
	const keepLines = <KeepLinesButton form={form} onPress={capture.keepLines} />;

	const footer = (
		<>
			{form.hasFailed && <NotSaved onRetry={form.keepNow} onDiscard={discardAndLeave} />}
			{hasRoom && keepLines}
			<View className="flex-row flex-wrap gap-2">
				{hasRoom && (
					<AddAnotherButton onPress={keepAndAddAnother} className="max-w-full grow" />
				)}
				<PillButton label={DRAFT_WORDS.keep} onPress={close} className="grow px-3" />
			</View>
		</>
	);

	return (
		<Page insets={INSETS}>
			<LeaveGuard {...capture} />
			<TopBar
				leading={
					<Heading level={1} kind="label" className="flex-1 ps-4">
						{COMMON_WORDS.capture}
					</Heading>
				}
			>
				<IconButton icon={X} label={COMMON_WORDS.close} onPress={close} />
			</TopBar>
			<PageBody className="gap-2 pt-2" footer={footer}>
				{keptCount > 0 && (
					<Message
						key={keptCount}
						text={DRAFT_WORDS.keptMany(keptCount)}
						className="px-1"
					/>
				)}
				<WritingField
					isDraft
					isClearedInPlace
					autoFocus
					form={form}
					field="title"
					focusRequest={capture.titleFocusRequest}
				/>
				{!hasRoom && keepLines}
				<WritingField isDraft isClearedInPlace form={form} field="note" />
				{!hasRoom && <AddAnotherButton onPress={keepAndAddAnother} />}
			</PageBody>
		</Page>
	);
}
