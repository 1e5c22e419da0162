const CACHE = 'file:///cache';

/** The app's cache folder, what has left through the share sheet, and what the picker will pick. */
const mockFiles = { cache: new Map(), shared: [], toPick: null, failing: null };

export const files = mockFiles;

beforeEach(() => {
	Object.assign(mockFiles, {
		cache: new Map(),
		shared: [],
		toPick: null,
		failing: null,
		root: CACHE,
	});
});

const mockFailIf = (call) => {
	if (mockFiles.failing === call) throw new Error(`${call} failed`);
};

// As in expo-file-system, creating what exists or deleting what doesn't is an error.
jest.mock('expo-file-system', () => {
	class Entry {
		constructor(...parts) {
			this.uri = parts.join('/');
		}
	}
	class Directory extends Entry {
		get contents() {
			return [...mockFiles.cache.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
		}
		get exists() {
			return this.contents.length > 0;
		}
		delete() {
			mockFailIf('delete');
			if (!this.exists) throw new Error('Directory does not exist');
			this.contents.forEach((uri) => mockFiles.cache.delete(uri));
		}
	}
	class File extends Entry {
		get size() {
			return mockFiles.cache.get(this.uri)?.length ?? 0;
		}
		create() {
			if (mockFiles.cache.has(this.uri)) throw new Error('File already exists');
			mockFiles.cache.set(this.uri, Buffer.alloc(0));
		}
		async write(text) {
			mockFailIf('write');
			mockFiles.cache.set(this.uri, Buffer.from(text));
		}
		async bytes() {
			mockFailIf('read');
			return new Uint8Array(mockFiles.cache.get(this.uri));
		}
	}
	return { Directory, File, Paths: { cache: 'file:///cache' } };
});

// The share sheet takes only a local file, and says nothing of what the person did with it.
jest.mock('expo-sharing', () => ({
	async shareAsync(uri, { mimeType }) {
		mockFailIf('share');
		mockFiles.shared.push({
			name: uri.split('/').pop(),
			mimeType,
			text: mockFiles.cache.get(uri).toString(),
		});
	},
}));

// The picker copies the file into a folder of its own in the cache, and never removes it.
jest.mock('expo-document-picker', () => ({
	async getDocumentAsync() {
		if (mockFiles.toPick === null) return { canceled: true, assets: null };
		const uri = `${mockFiles.root}/DocumentPicker/picked`;
		mockFiles.cache.set(uri, Buffer.from(mockFiles.toPick));
		return { canceled: false, assets: [{ uri }] };
	},
}));
