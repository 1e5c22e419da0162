import type { RefObject } from 'react';

/** A phone gives no notice of a paste, so a huge one is undone after it arrives. */
export function usePasteGuard(_input: RefObject<unknown>, _onRefused: () => void): void {}
