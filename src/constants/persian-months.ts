/** The Gregorian months, as Persian names them. */
export const PERSIAN_MONTHS = [
	'ژانویه',
	'فوریه',
	'مارس',
	'آوریل',
	'مه',
	'ژوئن',
	'ژوئیه',
	'اوت',
	'سپتامبر',
	'اکتبر',
	'نوامبر',
	'دسامبر',
] as const;
