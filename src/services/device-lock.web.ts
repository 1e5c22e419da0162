export async function hasDeviceLock(): Promise<boolean> {
	return false;
}

/** A browser has no lock to ask for. */
export async function confirmOwner(): Promise<boolean> {
	return true;
}
