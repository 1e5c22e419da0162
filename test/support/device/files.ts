import { Platform } from 'react-native';

import { modals, setAppState } from './views';

const mockFiles = { os: Platform.OS };

export const files = mockFiles;

beforeEach(() => {
	Object.assign(mockFiles, {
		/** The app's temporary files by address: its cache, and `tmp` on iOS. */
		cache: new Map(),
		/** The files, by address, in the folder that Android's folder picker offers. */
		folder: new Map(),
		/** What has left through the share sheet. */
		shared: [],
		/** The options of each PDF that was asked for. */
		printed: [],
		toPick: null,
		picksFolder: true,
		/** Android's own storage numbers a name that is taken. Another app's folder need not. */
		numbersNames: true,
		/** What happens while a share sheet or a picker is open. */
		meanwhile: null,
		failing: null,
	});
});

const mockFailIf = (call) => {
	if (mockFiles.failing === call) throw new Error(`${call} failed`);
};

/**
 * On Android it is another Activity, whose result arrives just before the app is active again. iOS
 * presents it from the top `Modal`, and gives no result if that goes away.
 */
async function mockSystemScreen() {
	const presenter = modals.at(-1);
	if (Platform.OS === 'android') setAppState('background');
	await mockFiles.meanwhile;
	if (Platform.OS === 'android') setTimeout(() => setAppState('active'));
	else if (presenter && !modals.includes(presenter)) await new Promise(() => {});
}

// As in expo-file-system, creating what exists or deleting what doesn't is an error.
jest.mock('expo-file-system', () => {
	class Entry {
		constructor(...parts) {
			this.uri = parts.map((part) => part.uri ?? part).join('/');
		}
		get disk() {
			return this.uri.startsWith('content:') ? mockFiles.folder : mockFiles.cache;
		}
		get name() {
			return this.uri.split('/').pop();
		}
		get parentDirectory() {
			return new Directory(this.uri.replace(/\/[^/]+$/, ''));
		}
		get contents() {
			return [...this.disk.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
		}
		get exists() {
			return this.contents.length > 0;
		}
		delete() {
			mockFailIf('delete');
			if (!this.exists) throw new Error('Path does not exist');
			this.contents.forEach((uri) => this.disk.delete(uri));
		}
	}
	class Directory extends Entry {
		static async pickDirectoryAsync() {
			mockFailIf('pick');
			await mockSystemScreen();
			if (mockFiles.picksFolder) return new Directory('content://documents');
			throw Object.assign(new Error('Cancelled'), { code: 'ERR_PICKER_CANCELLED' });
		}
		list() {
			if (!this.exists) throw new Error('Path does not exist');
			const names = this.contents.map((uri) => uri.slice(this.uri.length).split('/')[1]);
			return [...new Set(names)].map((name) => new Entry(this, name));
		}
		createFile(name) {
			let file = new File(this, name);
			for (let number = 1; file.exists && mockFiles.numbersNames; number++)
				file = new File(this, name.replace(/\.\w+$/, ` (${number})$&`));
			if (!file.exists) this.disk.set(file.uri, Buffer.alloc(0));
			return file;
		}
	}
	class File extends Entry {
		get size() {
			return this.disk.get(this.uri)?.length ?? 0;
		}
		create() {
			if (this.exists || this.disk === mockFiles.folder) throw new Error('Unable to create');
			this.disk.set(this.uri, Buffer.alloc(0));
		}
		async write(text) {
			this.disk.set(this.uri, Buffer.from(text.slice(0, text.length / 2)));
			mockFailIf('write');
			this.disk.set(this.uri, Buffer.from(text));
		}
		async base64() {
			return Buffer.from(this.name).toString('base64');
		}
		async bytes() {
			mockFailIf('read');
			return new Uint8Array(this.disk.get(this.uri));
		}
	}
	const Paths = {
		cache: new Directory('file:///cache'),
		document: new Directory('file:///app/Documents'),
	};
	return { Directory, File, Paths };
});

// The share sheet takes only a local file, and says nothing of what the person did with it.
jest.mock('expo-sharing', () => ({
	async shareAsync(uri, { mimeType } = {}) {
		mockFailIf('share');
		const name = uri.split('/').pop();
		const bytes = mockFiles.cache.get(uri);
		// iOS keeps a second link to a file whose declared type prefers another extension.
		if (mockFiles.os === 'ios' && mimeType === 'text/markdown')
			mockFiles.cache.set(`file:///cache/expo-sharing-tmp/${name}.markdown`, bytes);
		mockFiles.shared.push({ name, mimeType, text: bytes.toString() });
		await mockSystemScreen();
	},
}));

// Android creates the file before it renders, and neither phone ever removes one.
jest.mock('expo-print', () => ({
	async printToFileAsync(options) {
		const uri = `file:///cache/Print/${mockFiles.printed.push(options)}.pdf`;
		mockFiles.cache.set(uri, Buffer.from(`%PDF${options.html}`));
		mockFailIf('print');
		return { uri };
	},
}));

// iOS puts a copy in `tmp`. If asked, the module makes one in the cache. It removes neither.
jest.mock('expo-document-picker', () => ({
	async getDocumentAsync({ copyToCacheDirectory = true } = {}) {
		await mockSystemScreen();
		if (mockFiles.toPick === null) return { canceled: true, assets: null };
		const copies = [
			mockFiles.os === 'ios' && 'file:///app/tmp/app.setdown.journal-Inbox/picked',
			copyToCacheDirectory && 'file:///cache/DocumentPicker/picked',
		].filter(Boolean);
		copies.forEach((uri) => mockFiles.cache.set(uri, Buffer.from(mockFiles.toPick)));
		mockFailIf('pick');
		return { canceled: false, assets: [{ uri: copies.at(-1) }] };
	},
}));
