/** How the device wants dates shown. What it doesn't report is left to `Intl`. */
export interface Region {
	readonly locale: string;
	readonly timeZone: string | undefined;
	readonly hourCycle: 'h12' | 'h23' | undefined;
	/** Counts from Sunday, which is 0. */
	readonly weekStart: number;
}
