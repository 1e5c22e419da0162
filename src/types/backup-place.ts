import type { ChangeEvent, DailyEntry, Draft, LocalDate, Matter } from '@/types/journal';

export type RowList = 'drafts' | 'matters' | 'entries' | 'events';

export type RowField = keyof Draft | keyof Matter | keyof DailyEntry | keyof ChangeEvent;

export type FilePart =
	RowList | 'version' | 'exportedAt' | 'journal' | 'waiting' | 'focusMatterId' | 'keyId' | 'data';

export interface RowPlace {
	readonly section: 'journal' | 'waiting';
	readonly list: RowList;
	readonly index: number;
	readonly field?: RowField;
}

/** Where in a backup a fault is. */
export type Place = RowPlace | { readonly part: FilePart } | { readonly line: number };

/** A record as a person would look for it in the app. */
export interface RecordName {
	readonly list: RowList | 'waiting';
	/** Its own title, or its matter's. Empty where there is none. */
	readonly title: string;
	/** An entry's day, as it is stored. Empty for other records. */
	readonly day: LocalDate;
}
