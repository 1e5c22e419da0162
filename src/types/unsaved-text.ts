import type { Instant, LocalDate, MatterField } from '@/types/journal';

/** Each field whose text is kept as it is typed. */
export type TextField = MatterField | 'entryNote' | 'nextStep' | 'closingWords';

export type Texts<Field extends TextField> = Readonly<Record<Field, string>>;

/** What a text was typed for: a draft, a matter, or one day of a matter. */
export interface TextOwner {
	readonly ownerId: string;
	readonly day?: LocalDate;
}

/** What a field holds that its record doesn't. It is in no History, list, copy or backup. */
export interface UnsavedText extends TextOwner {
	readonly id: string;
	readonly field: TextField;
	readonly text: string;
	readonly updatedAt: Instant;
}
