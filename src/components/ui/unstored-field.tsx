import { type JSX, useSyncExternalStore } from 'react';
import { Platform } from 'react-native';

import { Field, type FieldProps } from '@/components/ui/field';
import type { Edits } from '@/utils/edits';

/** An input method for another script would change the letters, as Vietnamese Telex does R and S. */
export const LATIN_KEYBOARD = Platform.select({
	ios: 'ascii-capable',
	android: 'visible-password',
} as const);

interface UnstoredFieldProps extends Omit<FieldProps, 'text'> {
	readonly edits: Edits<'text'>;
}

/** A field whose text stays in memory only. */
export function UnstoredField({ edits, onEdit, ...props }: UnstoredFieldProps): JSX.Element {
	const text = useSyncExternalStore(edits.subscribe, () => edits.texts.text ?? '');

	function handleEdit(typed: string): void {
		edits.set('text', typed);
		onEdit(typed);
	}

	return <Field text={text} onEdit={handleEdit} {...props} />;
}
