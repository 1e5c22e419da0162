export interface OutgoingFile {
	/** Never holds anything that a person wrote. */
	readonly name: string;
	readonly mimeType: string;
	readonly text: string;
}

interface BinaryFile extends Omit<OutgoingFile, 'text'> {
	readonly bytes: Uint8Array;
}

export type FileToSend = OutgoingFile | BinaryFile;

/** The share sheet, which in a browser is a download, or a folder that the person picks. */
export type Destination = 'share' | 'folder';

export interface PickedFile {
	/** In bytes. */
	readonly size: number;
	readonly readBytes: () => Promise<Uint8Array>;
	/** Removes the copy that picking made. */
	readonly release: () => void;
}
