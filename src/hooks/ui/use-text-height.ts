import type { RefObject } from 'react';

/** A phone's field grows with its text by itself. */
export function useTextHeight(_input: RefObject<unknown>, _text: string): (() => void) | undefined {
	return undefined;
}
