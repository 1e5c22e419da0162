export interface Zone {
	/** Undefined leaves it to `Intl`. */
	readonly timeZone: string | undefined;
	/** Minutes ahead of `timeZone`, for a zone that has no name. */
	readonly offset?: number;
}

/** How the device wants dates shown. */
export interface Region extends Zone {
	readonly locale: string;
	readonly hourCycle: 'h12' | 'h23';
	/** Counts from Sunday, which is 0. */
	readonly weekStart: number;
}
