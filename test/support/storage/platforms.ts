import { Killed, Medium } from './medium';

const KB = 1024;
const MALFORMED = 'database disk image is malformed (code 11 SQLITE_CORRUPT)';

/** Follows AsyncStorage's `AsyncStorageModule.java`: SQLite, with one transaction a batch. */
class AndroidStorage extends Medium {
	/** `{ isWhole }` if the database won't open, or the `{ key }` of one bad row. It takes no write. */
	corruption = null;

	step() {
		if (this.corruption?.isWhole) throw new Error('Database is corrupt');
		super.step();
	}

	store(pairs) {
		if (this.corruption?.key) throw new Error(MALFORMED);
		super.store(pairs);
	}

	/** As patched, this is the one call that deletes a corrupt database. */
	clear() {
		this.corruption = null;
		this.remove([...this.disk.keys()]);
	}

	read(keys) {
		if (keys.includes(this.corruption?.key)) throw new Error(MALFORMED);
		const pairs = super.read(keys);
		if (pairs.some(([, value]) => value && this.sizeOf(value) > 2048 * KB)) {
			throw new Error('Row too big to fit into CursorWindow');
		}
		return pairs;
	}

	write(pairs) {
		this.store(pairs);
	}

	/** On a full store, a delete that frees little can itself fail for lack of room. */
	remove(keys) {
		if (this.capacity < Infinity) {
			const freed = keys.reduce(
				(total, key) => total + this.sizeOf(this.disk.get(key) ?? ''),
				0,
			);
			if (freed > 0 && this.capacity - this.used() + freed < 8 * KB)
				throw new Error('SQLITE_FULL');
		}
		this.store(keys.map((key) => [key, null]));
	}
}

const MANIFEST = 'manifest.json';
const IN_A_FILE = null;

/** Follows `RNCAsyncStorage.mm`: a manifest with the short values, a file for each long one, a cache. */
class IosStorage extends Medium {
	manifest = {};
	cache = new Map();

	relaunch() {
		super.relaunch();
		this.manifest = JSON.parse(this.disk.get(MANIFEST) ?? '{}');
		this.cache.clear();
	}

	keys() {
		this.step();
		return Object.keys(this.manifest);
	}

	read(keys) {
		this.step();
		return keys.map((key) => {
			const listed = this.manifest[key];
			return [
				key,
				(listed === IN_A_FILE ? (this.cache.get(key) ?? this.disk.get(key)) : listed) ??
					null,
			];
		});
	}

	write(pairs) {
		this.batch(pairs, ([key, value]) => {
			if (value.length <= 1024) {
				this.removeFile(key);
				this.manifest[key] = value;
				return true;
			}
			this.cache.set(key, value);
			this.store([[key, value]]);
			const isNew = this.manifest[key] !== IN_A_FILE;
			this.manifest[key] = IN_A_FILE;
			return isNew;
		});
	}

	remove(keys) {
		this.batch(keys, (key) => {
			this.removeFile(key);
			return key in this.manifest && delete this.manifest[key];
		});
	}

	removeFile(key) {
		if (this.manifest[key] !== IN_A_FILE) return;
		this.store([[key, null]]);
		this.cache.delete(key);
	}

	/** Carries on past a failed item, and saves the manifest last, only if an item changed it. */
	batch(items, apply) {
		let failure;
		const changes = items.map((item) => {
			try {
				return apply(item);
			} catch (error) {
				if (error instanceof Killed) throw error;
				failure = error;
			}
		});
		if (changes.includes(true)) this.store([[MANIFEST, JSON.stringify(this.manifest)]]);
		if (failure) throw failure;
	}
}

/** localStorage: counts characters, and takes one key at a time. */
class WebStorage extends Medium {
	sizeOf(value) {
		return value.length;
	}

	write(pairs) {
		pairs.forEach((pair) => this.store([pair]));
	}

	remove(keys) {
		keys.forEach((key) => this.store([[key, null]]));
	}
}

export const STORAGE_MODELS = { android: AndroidStorage, ios: IosStorage, web: WebStorage };
