interface LocaleWithWeeks {
	readonly getWeekInfo?: () => { readonly firstDay: number };
}

/** expo-localization reports no first weekday in a browser. `Intl` counts from Monday as 1. */
export function readWeekStart(): number {
	const locale = new Intl.Locale(navigator.language) as LocaleWithWeeks;
	return (locale.getWeekInfo?.().firstDay ?? 1) % 7;
}
