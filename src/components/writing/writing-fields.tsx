import type { JSX } from 'react';

import { Field } from '@/components/ui/field';
import { LIMITS } from '@/constants/limits';
import { FIELD_NAMES, FIELD_PROMPTS, WRITING_WORDS } from '@/constants/words/writing';
import type { FieldError } from '@/hooks/writing/use-matter-submission';
import { MATTER_FIELDS } from '@/rules/writing';
import type { MatterField, Writing } from '@/types/journal';
import { classNames } from '@/utils/class-names';
import { isBlank } from '@/utils/text';

interface WritingFieldsProps {
	readonly writing: Writing;
	readonly fieldError: FieldError | null;
	readonly isTitleOffered?: boolean;
	/** What going past a limit means in this editor. */
	readonly consequence?: string;
	readonly onEdit: (field: MatterField, text: string) => void;
}

/** The three fields of the Draft Editor and the Matter Editor. */
export function WritingFields({
	writing,
	fieldError,
	isTitleOffered,
	consequence,
	onEdit,
}: WritingFieldsProps): JSX.Element[] {
	return MATTER_FIELDS.map((field) => {
		const focusRequest = fieldError?.field === field ? fieldError : null;
		const isTitle = field === 'title';
		return (
			<Field
				key={field}
				multiline
				label={FIELD_NAMES[field]}
				placeholder={FIELD_PROMPTS[field]}
				text={writing[field]}
				limit={LIMITS[field]}
				consequence={consequence}
				focusRequest={focusRequest}
				problem={
					isTitle && focusRequest && isBlank(writing.title) && WRITING_WORDS.titleNeeded
				}
				hint={isTitle && isTitleOffered && WRITING_WORDS.titleOffered}
				onEdit={(text) => onEdit(field, text)}
				className={classNames(
					'font-book leading-[1.75rem]',
					field === 'note' && 'min-h-36',
				)}
			/>
		);
	});
}
