import type { JSX } from 'react';

import { Field, type FieldProps } from '@/components/ui/field';
import { NotSaved } from '@/components/writing/not-saved';
import type { MatterFieldForm } from '@/hooks/matter/use-matter-field';
import { useTyped } from '@/hooks/writing/use-text-form';

interface InlineFieldProps extends Omit<FieldProps, 'text' | 'onEdit'> {
	readonly field: MatterFieldForm;
}

/** A field on a card or a sheet, with what to do when its text couldn't be stored. */
export function InlineField({ field, ...props }: InlineFieldProps): JSX.Element {
	const { name, form, hasFailed, retry, askToDiscard } = field;
	const text = useTyped(form, (texts) => texts[name]);
	return (
		<>
			<Field
				text={text}
				onEdit={(typed) => form.edit(name, typed)}
				multiline
				className="bg-background font-book web:shadow-none"
				{...props}
			/>
			{hasFailed && <NotSaved onRetry={retry} onDiscard={askToDiscard} />}
		</>
	);
}
