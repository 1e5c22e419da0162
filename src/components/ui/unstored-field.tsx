import { type JSX, type RefObject, useState } from 'react';

import { Field, type FieldProps } from '@/components/ui/field';

interface UnstoredFieldProps extends Omit<FieldProps, 'text'> {
	/** What it starts with, where it may be shown again. */
	readonly typed?: RefObject<string>;
}

/** A field whose text is never stored. It holds that itself, so a key redraws nothing else. */
export function UnstoredField({ typed, onEdit, ...props }: UnstoredFieldProps): JSX.Element {
	const [text, setText] = useState(() => typed?.current ?? '');

	function handleEdit(next: string): void {
		setText(next);
		onEdit(next);
	}

	return <Field text={text} onEdit={handleEdit} {...props} />;
}
