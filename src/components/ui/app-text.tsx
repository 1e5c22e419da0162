import type { JSX } from 'react';
import { Text, type TextProps } from 'react-native';

import { classNames } from '@/utils/class-names';
import { isRightToLeft } from '@/utils/direction';

/** Titles are large already, so they grow less with the text size than the rest does. */
const TITLES = {
	page: 'font-display text-[48px] leading-[60px]',
	detail: 'font-display text-[36px] leading-[44px]',
	sheet: 'font-display text-[30px] leading-[38px]',
	modest: 'font-display text-[24px] leading-[32px]',
};
const TITLE_GROWTH = 1.2;

const STYLES = {
	...TITLES,
	result: 'font-display text-2xl',
	lead: 'font-medium text-xl',
	strong: 'font-medium text-base',
	body: 'font-normal text-base',
	secondary: 'font-normal text-sm text-muted',
	caption: 'font-normal text-xs text-muted',
	label: 'font-medium text-[0.6875rem] uppercase tracking-[3px] text-muted',
	book: 'font-book text-base leading-[1.75rem]',
	bookRow: 'font-book text-[0.9375rem] leading-[1.5rem]',
};

interface AppTextProps extends TextProps {
	readonly kind?: keyof typeof STYLES;
}

export function AppText({ kind = 'body', className, ...props }: AppTextProps): JSX.Element {
	// iOS aligns text by the app's language, whatever script it is in.
	const isReversed = typeof props.children === 'string' && isRightToLeft(props.children);
	return (
		<Text
			className={classNames(
				'text-foreground',
				STYLES[kind],
				isReversed && 'text-right',
				className,
			)}
			maxFontSizeMultiplier={kind in TITLES ? TITLE_GROWTH : undefined}
			{...props}
		/>
	);
}

interface HeadingProps extends AppTextProps {
	readonly level?: 1 | 2;
}

export function Heading({ level = 2, ...props }: HeadingProps): JSX.Element {
	return <AppText role="heading" aria-level={level} {...props} />;
}
