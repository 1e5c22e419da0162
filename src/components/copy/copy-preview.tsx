import { type JSX, type PropsWithChildren, useMemo } from 'react';
import { View } from 'react-native';

import { PreviewBlock } from '@/components/copy/preview-block';
import { LongList } from '@/components/layout/long-list';
import { Labelled } from '@/components/ui/group';
import { Message } from '@/components/ui/message';
import { PillButton } from '@/components/ui/pill-button';
import { TaskStatus } from '@/components/ui/task-status';
import { COMMON_WORDS } from '@/constants/words/common';
import { COPY_WORDS } from '@/constants/words/copy';
import type { CopyDocument } from '@/hooks/copy/use-copy-document';

interface CopyPreviewProps extends CopyDocument, PropsWithChildren {
	readonly hasPeriod: boolean;
}

/** The document as one long card. Its children scroll above it. */
export function CopyPreview({
	blocks,
	progress,
	failure,
	retry,
	hasPeriod,
	children,
}: CopyPreviewProps): JSX.Element {
	const rows = useMemo(
		() => blocks.map((block, index) => ({ id: String(index), block })),
		[blocks],
	);
	const line = hasPeriod ? COPY_WORDS.periodLine : COPY_WORDS.previewLine;

	const header = (
		<View className="gap-6">
			{children}
			<Labelled label={COPY_WORDS.preview}>
				{progress || failure ? (
					<TaskStatus
						progress={progress}
						failure={failure}
						className="justify-start px-1"
					/>
				) : (
					<Message text={rows.length > 0 ? line : COPY_WORDS.empty} className="px-1" />
				)}
				{failure && (
					<PillButton variant="tertiary" label={COMMON_WORDS.retry} onPress={retry} />
				)}
			</Labelled>
		</View>
	);

	return (
		<LongList
			isReadOnly
			rows={rows}
			header={header}
			// Keeps the page's length, so that a switch doesn't slide from under the finger.
			footer={progress && <View className="h-150" />}
			renderRow={({ block }, index) => (
				<PreviewBlock {...block} isLast={index === rows.length - 1} />
			)}
		/>
	);
}
