import type { LocalDate } from '@/types/journal';

export type CopyPeriod =
	| { readonly kind: 'all' | 'week' | 'month' }
	| { readonly kind: 'since'; readonly day: LocalDate };

export interface CopyChoices {
	readonly matterIds: ReadonlySet<string>;
	readonly period: CopyPeriod;
	readonly hasDrafts: boolean;
	readonly hasHistory: boolean;
}

/** A readable copy is a list of these. They hold plain text, which each format escapes for itself. */
export interface CopyBlock {
	readonly kind: 'title' | 'heading' | 'caption' | 'label' | 'writing' | 'event';
	readonly text: string;
	/** Makes the block a row of a dated list. */
	readonly date?: string;
	/** A day's answer. */
	readonly outcome?: string;
}
