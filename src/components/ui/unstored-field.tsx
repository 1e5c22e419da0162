import { type JSX, type RefObject, useState } from 'react';

import { Field, type FieldProps } from '@/components/ui/field';

interface UnstoredFieldProps extends Omit<FieldProps, 'text'> {
	/** Always holds the text, also while the field is off the screen. */
	readonly textRef: RefObject<string>;
}

/** A field whose text is never stored. It holds that itself, so a key redraws nothing else. */
export function UnstoredField({ textRef, onEdit, ...props }: UnstoredFieldProps): JSX.Element {
	const [text, setText] = useState(() => textRef.current);

	function handleEdit(next: string): void {
		textRef.current = next;
		setText(next);
		onEdit(next);
	}

	return <Field text={text} onEdit={handleEdit} {...props} />;
}
