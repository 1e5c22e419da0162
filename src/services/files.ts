import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { OutgoingFile, PickedFile } from '@/types/files';

const OUTGOING = 'outgoing';

/** Where expo-document-picker puts its copies. */
const INCOMING = 'DocumentPicker';

function removeFolder(name: string): void {
	const folder = new Directory(Paths.cache, name);
	if (folder.exists) folder.delete();
}

export async function clearTemporaryFiles(): Promise<void> {
	[OUTGOING, INCOMING].forEach(removeFolder);
}

/** Opens the share sheet, which doesn't report whether the person went on to send the file. */
export async function sendFile({ name, mimeType, text }: OutgoingFile): Promise<void> {
	removeFolder(OUTGOING);
	let mayBeInUse = false;
	try {
		const file = new File(Paths.cache, OUTGOING, name);
		file.create({ intermediates: true });
		await file.write(text);
		await shareAsync(file.uri, { mimeType });
		// Android returns while the receiving app may still be reading. The next launch removes it.
		mayBeInUse = Platform.OS === 'android';
	} finally {
		if (!mayBeInUse) removeFolder(OUTGOING);
	}
}

/** Offers files of any type, since a backup may have been renamed. Null if none is chosen. */
export async function pickFile(): Promise<PickedFile | null> {
	const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
	if (!asset) return null;
	const file = new File(asset.uri);
	return {
		size: file.size,
		readBytes: () => file.bytes(),
		release: () => removeFolder(INCOMING),
	};
}
