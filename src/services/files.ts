import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Destination, FileToSend, PickedFile } from '@/types/files';

/** iOS's share sheet always has "Save to Files". Android's lists only apps, and may list none. */
export const CAN_SAVE_TO_FOLDER = Platform.OS === 'android';

const OUTGOING = 'outgoing';

/** Where expo-document-picker puts its copies. */
const INCOMING = 'DocumentPicker';

/** Where expo-print puts its PDFs, even those that it fails to finish. */
const PRINTED = 'Print';

function contentsOf(file: FileToSend): string | Uint8Array {
	return 'text' in file ? file.text : file.bytes;
}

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

export function removePrintedCopies(): void {
	removeFolder(PRINTED);
}

export async function clearTemporaryFiles(): Promise<void> {
	removeFolder(OUTGOING);
	removePrintedCopies();
	removePickedCopies();
}

/**
 * The share sheet doesn't report whether the person went on to send the file, and the receiving app
 * may read it after the sheet has closed. So it stays until `clearTemporaryFiles`.
 */
async function share(outgoing: FileToSend): Promise<void> {
	const { name, mimeType } = outgoing;
	const file = new File(Paths.cache, OUTGOING, randomUUID(), name);
	try {
		file.create({ intermediates: true });
		await file.write(contentsOf(outgoing));
		// iOS goes by the name. Given a type as well, expo-sharing may keep a copy of its own.
		await shareAsync(file.uri, Platform.OS === 'ios' ? {} : { mimeType });
	} catch (error) {
		remove(file);
		throw error;
	}
}

function pickFolder(): Promise<Directory | null> {
	return Directory.pickDirectoryAsync().catch((error: { readonly code?: string }) => {
		if (error.code === 'ERR_PICKER_CANCELLED') return null;
		throw error;
	});
}

async function saveToFolder(outgoing: FileToSend): Promise<boolean> {
	const file = (await pickFolder())?.createFile(outgoing.name, outgoing.mimeType);
	if (!file) return false;
	// Android's own storage numbers a name that is taken, but another app's folder need not.
	if (file.size > 0) throw new Error('The name is taken');
	try {
		await file.write(contentsOf(outgoing));
		return true;
	} catch (error) {
		remove(file);
		throw error;
	}
}

/** Resolves to false if the person chose no folder. */
export async function sendFile(file: FileToSend, destination: Destination): Promise<boolean> {
	if (destination === 'folder') return saveToFolder(file);
	await share(file);
	return true;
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
