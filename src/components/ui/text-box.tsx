import { Input, type InputProps } from 'heroui-native/input';
import {
	type ComponentRef,
	type JSX,
	memo,
	useEffect,
	useLayoutEffect,
	useRef,
	useState,
} from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { useUniwind } from 'uniwind';

import { useColour } from '@/hooks/ui/use-colour';
import { useLanguage } from '@/hooks/ui/use-language';
import { usePasteGuard } from '@/hooks/ui/use-paste-guard';
import { useSteadyHandler } from '@/hooks/ui/use-steady-handler';
import { useTextHeight } from '@/hooks/ui/use-text-height';
import { wouldFreezeField } from '@/utils/characters';
import { classNames } from '@/utils/class-names';
import { runsAgainstInterface } from '@/utils/direction';
import { isMirrored } from '@/utils/language';

/** A key changes none of its props. */
const SteadyInput = memo(Input);

export interface TextBoxProps extends Omit<InputProps, 'value' | 'defaultValue' | 'onChangeText'> {
	readonly text: string;
	readonly onEdit: (text: string) => void;
	/** Says whether the latest edit was a paste too long to take. The box then stays as it was. */
	readonly onRefusal: (isRefused: boolean) => void;
	/** Each new object here brings the caret to this box. */
	readonly focusRequest?: object | null;
	/** Emptied, it stays the same input, so the keyboard stays up. */
	readonly isClearedInPlace?: boolean;
}

/**
 * The input owns what is being typed, since a controlled one can double characters on a slow render.
 * It starts afresh only when `text` changes in some other way than by typing.
 */
export function TextBox({
	text,
	onEdit,
	onRefusal,
	focusRequest,
	isClearedInPlace,
	className,
	...props
}: TextBoxProps): JSX.Element {
	const input = useRef<ComponentRef<typeof Input>>(null);
	const muted = useColour('muted');
	const language = useLanguage();
	// Android and browsers align each paragraph by itself.
	const isReversed = Platform.OS === 'ios' && isMirrored() !== runsAgainstInterface(text);
	const look = [useUniwind().theme, useWindowDimensions().fontScale, isReversed, language].join();
	const [box, setBox] = useState({ key: 0, clears: 0, typed: text, given: text, look });
	const startAfresh = (): void =>
		setBox({ ...box, key: box.key + 1, typed: text, given: text, look });
	if (isClearedInPlace && text === '' && box.typed !== '')
		setBox({ ...box, clears: box.clears + 1, typed: text, given: text, look });
	else if (text !== box.typed) startAfresh();
	// A phone goes back to the text that it was given when the colour, size or alignment changes.
	else if (look !== box.look) setBox({ ...box, given: text, look });

	useLayoutEffect(() => {
		if (box.clears > 0) input.current?.clear();
	}, [box.clears]);
	useEffect(() => {
		if (focusRequest) input.current?.focus();
	}, [focusRequest]);

	usePasteGuard(input, () => onRefusal(true));
	const fitHeight = useTextHeight(input, text);

	const handleChange = useSteadyHandler((typed: string) => {
		const isRefused = typed.length > text.length + 1 && wouldFreezeField(typed);
		onRefusal(isRefused);
		if (isRefused) return startAfresh();
		setBox((current) => ({ ...current, typed }));
		onEdit(typed);
	});

	return (
		<SteadyInput
			key={box.key}
			ref={input}
			defaultValue={box.given}
			onChangeText={handleChange}
			// A browser works out all its styles to turn HeroUI's class into a colour.
			placeholderTextColorClassName=""
			placeholderTextColor={muted}
			onLayout={props.multiline ? fitHeight : undefined}
			// On its side, Android would cover the page and its messages with an editor of its own.
			disableFullscreenUI
			// Autofill keeps what is typed, and a browser's spelling check may send it to a server.
			autoComplete="off"
			importantForAutofill="no"
			spellCheck={Platform.OS === 'web' ? false : undefined}
			className={classNames(
				'py-3 web:text-start! web:shadow-field',
				// `text-base` has a line height, which pushes a single line off centre on iOS.
				Platform.OS === 'ios' && !props.multiline ? 'text-[1rem]' : 'text-base',
				isReversed && 'text-right',
				className,
				// Other scripts fall back by themselves, but Vietnamese would do so in mid-word.
				language === 'vi' && className?.includes('font-book') && 'font-system-serif',
			)}
			{...(props.multiline && {
				rows: Platform.OS === 'web' ? 1 : undefined,
				textAlignVertical: 'top',
			})}
			{...props}
		/>
	);
}
