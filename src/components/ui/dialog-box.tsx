import type { JSX } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText, Heading } from '@/components/ui/app-text';
import { Backdrop, Overlay, type OverlayProps } from '@/components/ui/overlay';
import { PillButton } from '@/components/ui/pill-button';
import { TaskStatus } from '@/components/ui/task-status';
import { COMMON_WORDS } from '@/constants/words/common';

interface DialogButtonsProps {
	readonly verb: string;
	readonly variant?: 'danger' | 'primary';
	readonly isVerbDisabled?: boolean;
	readonly onAgree: () => void;
	readonly onClose: () => void;
}

function DialogButtons({
	verb,
	variant = 'danger',
	isVerbDisabled,
	onAgree,
	onClose,
}: DialogButtonsProps): JSX.Element {
	return (
		<View className="flex-row flex-wrap justify-end gap-2">
			<PillButton variant="ghost" label={COMMON_WORDS.cancel} onPress={onClose} />
			<PillButton
				variant={variant}
				label={verb}
				isDisabled={isVerbDisabled}
				onPress={onAgree}
			/>
		</View>
	);
}

interface DialogBoxProps extends OverlayProps, DialogButtonsProps {
	readonly body: string;
	/** What is under way. It stands in for the buttons, since it is too late to cancel. */
	readonly progress?: string | null;
}

export function DialogBox({
	title,
	body,
	progress,
	onClose,
	afterClosing,
	children,
	...buttons
}: DialogBoxProps): JSX.Element {
	return (
		<Overlay title={title} onClose={onClose} afterClosing={afterClosing}>
			<Backdrop onClose={onClose} className="justify-center p-4">
				<View className="w-full max-w-100 shrink overflow-hidden rounded-3xl bg-surface">
					<ScrollView
						className="grow-0"
						contentContainerClassName="gap-5 p-6"
						keyboardShouldPersistTaps="handled"
					>
						<View className="gap-2">
							<Heading kind="lead">{title}</Heading>
							<AppText className="text-muted">{body}</AppText>
						</View>
						{children}
						{progress ? (
							<TaskStatus progress={progress} failure={null} className="min-h-12" />
						) : (
							<DialogButtons onClose={onClose} {...buttons} />
						)}
					</ScrollView>
				</View>
			</Backdrop>
		</Overlay>
	);
}
