import type { JSX } from 'react';

import { WritingField, type WritingFormProps } from '@/components/writing/writing-field';
import { MATTER_FIELDS } from '@/rules/writing';
import { classNames } from '@/utils/class-names';

const HEIGHTS = { title: 'max-h-56', note: 'min-h-36', firstStep: '' };

/** The three fields of the Draft Editor and the Matter Editor. */
export function WritingFields(props: WritingFormProps): JSX.Element[] {
	return MATTER_FIELDS.map((field) => (
		<WritingField
			key={field}
			field={field}
			className={classNames('font-book leading-[1.75rem]', HEIGHTS[field])}
			{...props}
		/>
	));
}
