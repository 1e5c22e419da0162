import { type JSX, memo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { joinParts } from '@/rules/files/readable-copy/blocks';
import type { CopyBlock } from '@/types/copy';
import { classNames } from '@/utils/class-names';

const LOOKS = {
	title: { face: 'sheet', space: 'rounded-t-3xl pt-6' },
	heading: { face: 'modest', space: 'pt-4' },
	caption: { face: 'secondary', space: 'pt-1 pb-2' },
	label: { face: 'label', space: 'pt-4 pb-1' },
	writing: { face: 'bookRow', space: 'py-1.5' },
	event: { face: 'body', space: 'py-1.5' },
} as const;

interface PreviewBlockProps extends CopyBlock {
	readonly isLast: boolean;
}

export const PreviewBlock = memo(function PreviewBlock({
	kind,
	text,
	date,
	outcome,
	isLast,
}: PreviewBlockProps): JSX.Element {
	const { face, space } = LOOKS[kind];
	const isHeading = kind === 'heading';
	return (
		<View className={classNames('mx-4 bg-surface px-5', space, isLast && 'rounded-b-3xl pb-6')}>
			{isHeading && <View className="mb-5 h-px bg-border" />}
			{date ? <AppText kind="caption">{joinParts(date, outcome)}</AppText> : null}
			{text ? (
				<AppText kind={face} {...(isHeading && { role: 'heading', 'aria-level': 3 })}>
					{text}
				</AppText>
			) : null}
		</View>
	);
});
