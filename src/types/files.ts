export interface OutgoingFile {
	/** Never holds anything that a person wrote. */
	readonly name: string;
	readonly mimeType: string;
	readonly text: string;
}

export interface PickedFile {
	/** In bytes. */
	readonly size: number;
	readonly readBytes: () => Promise<Uint8Array>;
	/** Removes the copy that picking made. */
	readonly release: () => void;
}
