import { type JSX, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Message } from '@/components/ui/message';
import { TextBox, type TextBoxProps } from '@/components/ui/text-box';
import { MOST_EXCESS_COUNTED } from '@/constants/limits';
import { COMMON_WORDS } from '@/constants/words/common';
import { WRITING_WORDS } from '@/constants/words/writing';
import { countCharacters } from '@/utils/characters';
import { classNames } from '@/utils/class-names';
import { reveal } from '@/utils/reveal';

const NEAR_LIMIT = 0.85;

const BARE =
	'rounded-none bg-transparent px-1 py-2 web:shadow-none web:outline-none! ios:shadow-none ios:focus:outline-transparent android:border-0 android:[elevation:0]';

export interface FieldProps extends Omit<TextBoxProps, 'onRefusal'> {
	readonly label: string;
	/** Written straight on the page, with its label for screen readers only. */
	readonly isBare?: boolean;
	readonly limit?: number;
	/** The text that the limit applies to, where that isn't what the box holds. */
	readonly counted?: string;
	/** What going past the limit means here. */
	readonly consequence?: string;
	readonly problem?: string | false | null;
	readonly hint?: string | false;
}

interface ProblemProps {
	readonly text: string;
}

function Problem({ text }: ProblemProps): JSX.Element {
	const view = useRef(null);
	// At each change, since the field above may have grown by a line.
	useLayoutEffect(() => reveal(view.current), [text]);

	return (
		<View ref={view} className="px-1 pb-1">
			<Message isProblem text={text} />
		</View>
	);
}

/** A labelled box with its count and messages under it. It never cuts text. */
export function Field({
	label,
	isBare,
	limit,
	counted,
	consequence,
	problem,
	hint,
	className,
	...props
}: FieldProps): JSX.Element {
	const [isRefused, setIsRefused] = useState(false);
	const text = counted ?? props.text;
	const most = limit ?? Infinity;
	const count =
		text.length < most * NEAR_LIMIT ? 0 : countCharacters(text, most + MOST_EXCESS_COUNTED);
	const over = count > most && WRITING_WORDS.over(count - most, most);
	const complaint =
		over && consequence ? COMMON_WORDS.sentences(over, consequence) : over || problem;

	return (
		<View className="gap-2">
			{!isBare && (
				<AppText aria-hidden kind="label" className="px-1">
					{label}
				</AppText>
			)}
			<TextBox
				aria-label={label}
				aria-invalid={Boolean(complaint)}
				isInvalid={Boolean(complaint) && !isBare}
				// A box past its limit scrolls, so that its message stays in view.
				className={classNames(isBare && BARE, count > most && 'max-h-56', className)}
				onRefusal={setIsRefused}
				{...props}
			/>
			{isRefused && <Problem text={WRITING_WORDS.pasteRefused} />}
			{complaint ? <Problem text={complaint} /> : null}
			{!complaint && hint ? <Message text={hint} className="px-1" /> : null}
			{!complaint && count >= most * NEAR_LIMIT && (
				<AppText kind="caption" className="self-end px-1">
					{WRITING_WORDS.count(count, most)}
				</AppText>
			)}
		</View>
	);
}
