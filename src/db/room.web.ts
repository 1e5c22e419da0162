import once from 'lodash/once';
import sumBy from 'lodash/sumBy';

import { succeeds } from '@/utils/async';

const QUOTA = 5 * 1024 * 1024;

/** A browser may refuse, and older ones can't be asked. */
export const askToKeepStorage = once((): void => {
	if (navigator.storage?.persist) void succeeds(navigator.storage.persist());
});

/** Browsers spare an app that is installed. */
export function mayBeEvicted(): boolean {
	return !matchMedia('(display-mode: standalone)').matches;
}

/** Browsers count characters, but WebKit counts two for each in a value that goes beyond Latin-1. */
function sizeOf(text: string): number {
	const isWide = navigator.vendor.startsWith('Apple') && /[\u0100-\uffff]/.test(text);
	return isWide ? 2 * text.length : text.length;
}

/** From 0 to 1. */
export function usedShare(): number {
	return sumBy(Object.entries<string>(localStorage).flat(), sizeOf) / QUOTA;
}
