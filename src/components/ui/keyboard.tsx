import { type JSX, type PropsWithChildren, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import {
	KeyboardAvoidingView,
	KeyboardAwareScrollView,
	KeyboardProvider,
	KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Room under the caret for a field's message or button. */
const CARET_CLEARANCE = 80;

export function KeyboardRoot({ children }: PropsWithChildren): JSX.Element {
	return <KeyboardProvider>{children}</KeyboardProvider>;
}

/** Fills the part of the window that the keyboard leaves. */
export function AboveKeyboard({ children }: PropsWithChildren): JSX.Element {
	return (
		<KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={{ flex: 1 }}>
			{children}
		</KeyboardAvoidingView>
	);
}

export interface CaretScrollProps extends PropsWithChildren {
	/** Stays in view, above the keyboard. */
	readonly footer?: ReactNode;
	/** It may hold no control, so a browser's keyboard needs it to take the focus, in order to scroll it. */
	readonly isReadOnly?: boolean;
}

/** Scrolls to keep the caret clear of the keyboard and the footer. */
export function CaretScroll({ footer, children }: CaretScrollProps): JSX.Element {
	const { bottom } = useSafeAreaInsets();
	const [footerHeight, setFooterHeight] = useState(0);
	return (
		<>
			<KeyboardAwareScrollView
				bottomOffset={footerHeight + CARET_CLEARANCE}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={{ flexGrow: 1 }}
			>
				{children}
			</KeyboardAwareScrollView>
			{footer ? (
				<KeyboardStickyView offset={{ opened: bottom }}>
					<View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
						{footer}
					</View>
				</KeyboardStickyView>
			) : null}
		</>
	);
}
