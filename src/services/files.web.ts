import { getDocumentAsync } from 'expo-document-picker';

import type { OutgoingFile, PickedFile } from '@/types/files';

export const CAN_SAVE_TO_FOLDER = false;

/** Kept until the next file, since a browser doesn't say when a download has ended. */
let downloadUrl = '';

export async function clearTemporaryFiles(): Promise<void> {
	URL.revokeObjectURL(downloadUrl);
}

export async function sendFile({ name, mimeType, text }: OutgoingFile): Promise<boolean> {
	await clearTemporaryFiles();
	downloadUrl = URL.createObjectURL(new Blob([text], { type: mimeType }));
	Object.assign(document.createElement('a'), { href: downloadUrl, download: name }).click();
	return true;
}

export async function pickFile(): Promise<PickedFile | null> {
	const { file, uri = '' } = (await getDocumentAsync({ base64: false })).assets?.[0] ?? {};
	if (!file) return null;
	return {
		size: file.size,
		readBytes: async () => new Uint8Array(await file.arrayBuffer()),
		release: () => URL.revokeObjectURL(uri),
	};
}
