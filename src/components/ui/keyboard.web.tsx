import { Fragment, type JSX } from 'react';
import { ScrollView } from 'react-native';

import type { CaretScrollProps } from '@/components/ui/keyboard';

// A browser resizes the page for its keyboard, and follows the caret itself.

export const KeyboardRoot = Fragment;

export const AboveKeyboard = Fragment;

export function CaretScroll({ footer, isReadOnly, children }: CaretScrollProps): JSX.Element {
	return (
		<>
			<ScrollView tabIndex={isReadOnly ? 0 : undefined} contentContainerClassName="grow">
				{children}
			</ScrollView>
			{footer}
		</>
	);
}
