import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { OutgoingFile, PickedFile } from '@/types/files';

const OUTGOING = 'outgoing';

/** Where expo-document-picker puts its copies. */
const INCOMING = 'DocumentPicker';

function removeFolder(name: string): void {
	remove(new Directory(Paths.cache, name));
}

function remove(entry: Directory | File): void {
	if (entry.exists) entry.delete();
}

function removePickedCopies(): void {
	removeFolder(INCOMING);
	if (Platform.OS !== 'ios') return;
	// iOS puts its own copies in tmp/<application id>-Inbox.
	const tmp = new Directory(Paths.document.parentDirectory, 'tmp');
	const entries = tmp.exists ? tmp.list() : [];
	entries.filter(({ name }) => name.endsWith('-Inbox')).forEach(remove);
}

export async function clearTemporaryFiles(): Promise<void> {
	removeFolder(OUTGOING);
	removePickedCopies();
}

/**
 * The share sheet doesn't report whether the person went on to send the file, and the receiving app
 * may read it after the sheet has closed. So it stays until `clearTemporaryFiles`.
 */
export async function sendFile({ name, mimeType, text }: OutgoingFile): Promise<void> {
	const file = new File(Paths.cache, OUTGOING, randomUUID(), name);
	try {
		file.create({ intermediates: true });
		await file.write(text);
		// iOS goes by the name. Given a type as well, expo-sharing may keep a copy of its own.
		await shareAsync(file.uri, Platform.OS === 'ios' ? {} : { mimeType });
	} catch (error) {
		remove(file);
		throw error;
	}
}

/** Offers files of any type, since a backup may have been renamed. Null if none is chosen. */
export async function pickFile(): Promise<PickedFile | null> {
	try {
		// iOS has made a copy already.
		const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS !== 'ios' });
		if (!assets?.[0]) return null;
		const file = new File(assets[0].uri);
		return { size: file.size, readBytes: () => file.bytes(), release: () => remove(file) };
	} catch (error) {
		removePickedCopies();
		throw error;
	}
}
