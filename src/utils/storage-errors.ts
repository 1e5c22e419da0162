/** As a browser, SQLite and Cocoa each say it. */
export function isStorageFull(error: unknown): boolean {
	return /quota|is full|SQLITE_FULL|Code=640|No space left/i.test(String(error));
}

/** As SQLite and our patch to AsyncStorage say it, on Android. */
export function isDatabaseCorrupt(error: unknown): boolean {
	return /Database is corrupt|disk image is malformed|is not a database/.test(String(error));
}
