interface LocaleWithWeeks {
	readonly getWeekInfo?: () => { readonly firstDay: number };
}

/** expo-localization reports no first weekday in a browser. `Intl` counts from Monday as 1. */
export function readWeekStart(tag: string): number {
	const locale = new Intl.Locale(tag) as LocaleWithWeeks;
	return (locale.getWeekInfo?.().firstDay ?? 1) % 7;
}
