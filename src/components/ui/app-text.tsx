import isString from 'lodash/isString';
import { Children, type JSX } from 'react';
import { Platform, Text, type TextProps, View } from 'react-native';

import { classNames } from '@/utils/class-names';
import { runsAgainstInterface, splitByDirection } from '@/utils/direction';
import { currentLanguage } from '@/utils/language';
import { fitToScript } from '@/utils/script';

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

/** A browser aligns each paragraph by its script. A phone aligns a whole text by the app's language. */
const NEEDS_ALIGNING = Platform.OS !== 'web';

/** On a phone, "right" is the end of the interface's line, so it is the left in a mirrored one. */
export function alignmentOf(text: string): string | undefined {
	return NEEDS_ALIGNING && runsAgainstInterface(text) ? 'text-right' : undefined;
}

export function AppText({ kind = 'body', className, ...props }: AppTextProps): JSX.Element {
	const text = typeof props.children === 'string' ? props.children : '';
	const blocks = NEEDS_ALIGNING && !props.numberOfLines ? splitByDirection(text) : [text];
	if (blocks.length > 1)
		return (
			<View>
				{blocks.map((block, index) => (
					<AppText key={index} kind={kind} className={className} {...props}>
						{block}
					</AppText>
				))}
			</View>
		);
	const classes = classNames('text-foreground', STYLES[kind], alignmentOf(text), className);
	const ownWords = text || Children.toArray(props.children).filter(isString).join('');
	// A phone makes capitals by the device's language, or by none, and Turkish has its own.
	const isTurkishLabel = kind === 'label' && Platform.OS !== 'web' && currentLanguage() === 'tr';
	return (
		<Text
			className={fitToScript(classes, ownWords)}
			maxFontSizeMultiplier={kind in TITLES ? TITLE_GROWTH : undefined}
			{...props}
		>
			{isTurkishLabel ? text.toLocaleUpperCase('tr') : props.children}
		</Text>
	);
}

interface HeadingProps extends AppTextProps {
	readonly level?: 1 | 2;
}

export function Heading({ level = 2, ...props }: HeadingProps): JSX.Element {
	return <AppText role="heading" aria-level={level} {...props} />;
}
