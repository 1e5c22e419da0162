import { type JSX, memo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import type { Outcome } from '@/types/journal';
import { classNames } from '@/utils/class-names';

const ON_PAGE = { stepped: 'bg-foreground', skipped: 'border-2 border-foreground' };
const ON_ACCENT = { stepped: 'bg-accent-foreground', skipped: 'border-2 border-accent-foreground' };

interface DayDotProps {
	readonly outcome: Outcome | undefined;
	readonly isOnAccent?: boolean;
}

/** Filled for a step, hollow for a skip, and blank for no entry. */
export const DayDot = memo(function DayDot({ outcome, isOnAccent }: DayDotProps): JSX.Element {
	const fills = isOnAccent ? ON_ACCENT : ON_PAGE;
	return (
		<View
			className={classNames(
				'size-3.5 rounded-full',
				outcome ? fills[outcome] : 'm-1.25 size-1 bg-separator',
			)}
		/>
	);
});

interface GridTextProps {
	readonly text: string;
	readonly isStrong?: boolean;
}

/** A day's initial or number. Its column can't widen, so it grows only a little with the text size. */
export const GridText = memo(function GridText({ text, isStrong }: GridTextProps): JSX.Element {
	return (
		<AppText
			kind="caption"
			maxFontSizeMultiplier={1.4}
			className={classNames(
				'text-center text-[12px] leading-[16px]',
				isStrong && 'font-medium text-foreground',
			)}
		>
			{text}
		</AppText>
	);
});
