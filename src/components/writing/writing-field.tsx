import type { JSX } from 'react';

import { Field, type FieldProps } from '@/components/ui/field';
import { LIMITS } from '@/constants/limits';
import { FIELD_NAMES, FIELD_PROMPTS, WRITING_WORDS } from '@/constants/words/writing';
import type { FieldError } from '@/hooks/writing/use-matter-submission';
import { type TextForm, useTyped } from '@/hooks/writing/use-text-form';
import { spillTitle } from '@/rules/long-text';
import type { MatterField, Writing } from '@/types/journal';
import { isBlank } from '@/utils/text';

const STYLES = {
	title: 'max-h-56 font-book text-xl leading-[2rem]',
	note: 'min-h-32 font-book leading-[1.75rem]',
	firstStep: 'font-book leading-[1.75rem]',
};

export interface WritingFormProps {
	readonly form: TextForm<MatterField>;
	/** A draft's title takes any length, and its end goes to the note. */
	readonly isDraft?: boolean;
	readonly fieldError?: FieldError | null;
	readonly offeredTitle?: string | null;
}

interface WritingFieldProps
	extends
		WritingFormProps,
		Partial<Pick<FieldProps, 'label' | 'autoFocus' | 'focusRequest' | 'isClearedInPlace'>> {
	readonly field: MatterField;
}

/** The note with the end of the title before it, where the title is too long. */
function spilledNote(typed: Writing): string | undefined {
	const spilled = spillTitle(typed);
	return spilled === typed ? undefined : spilled.note;
}

export function WritingField({
	form,
	field,
	isDraft,
	fieldError,
	offeredTitle,
	...props
}: WritingFieldProps): JSX.Element {
	const isTitle = field === 'title';
	const text = useTyped(form, (typed) => typed[field]);
	const isSpilling = useTyped(
		form,
		(typed) => isDraft && isTitle && spilledNote(typed) !== undefined,
	);
	// The two then share the note's limit, and it shows at the one being typed in.
	const sharedNote = useTyped(form, (typed) =>
		isDraft && field === (form.edits.lastField === 'title' ? 'title' : 'note')
			? spilledNote(typed)
			: undefined,
	);
	const ownLimit = isSpilling ? undefined : LIMITS[field];
	const focusRequest = fieldError?.field === field ? fieldError : null;

	return (
		<Field
			isBare
			multiline
			className={STYLES[field]}
			label={FIELD_NAMES[field]}
			placeholder={FIELD_PROMPTS[field]}
			text={text}
			counted={sharedNote}
			limit={sharedNote === undefined ? ownLimit : LIMITS.note}
			consequence={isDraft ? WRITING_WORDS.restCanBeKept : undefined}
			focusRequest={focusRequest}
			problem={isTitle && focusRequest && isBlank(text) && WRITING_WORDS.titleNeeded}
			hint={
				isSpilling
					? WRITING_WORDS.titleSpills
					: isTitle && text === offeredTitle && WRITING_WORDS.titleOffered
			}
			onEdit={(typed) => form.edit(field, typed)}
			{...props}
		/>
	);
}
