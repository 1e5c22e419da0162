// A phone never evicts an app's storage, and has room for far more than a lifetime's journal.

export function askToKeepStorage(): void {}

export function mayBeEvicted(): boolean {
	return false;
}

export function usedShare(): number {
	return 0;
}
