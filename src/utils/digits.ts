import { i18n } from '@lingui/core';

/** A number in the language's own digits, with no mark between thousands. */
export function digits(number: number): string {
	return i18n.number(number, { useGrouping: false });
}
