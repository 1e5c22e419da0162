export class Killed extends Error {}

/**
 * What the three platforms' storage shares: a disk of limited size, and faults. Every effect on the
 * disk, and every read, is one numbered step at which a test can fail the call or kill the app.
 */
export class Medium {
	disk = new Map();
	capacity = Infinity;
	steps = 0;
	writes = 0;
	fault = null;

	/** `fail` fails one step, `fail-on` that and all after it, and `kill` stops the app there. */
	injectFault(kind, step = 0) {
		this.steps = 0;
		this.fault = { kind, step };
	}

	step() {
		const step = this.steps++;
		if (!this.fault || step < this.fault.step) return;
		if (this.fault.kind === 'kill') throw new Killed();
		if (this.fault.kind === 'fail-on' || step === this.fault.step) throw new Error('I/O error');
	}

	/** Forgets all that lived in the app's memory. */
	relaunch() {
		this.fault = null;
		this.steps = 0;
	}

	sizeOf(value) {
		return Buffer.byteLength(value);
	}

	used(disk = this.disk) {
		return [...disk.values()].reduce((total, value) => total + this.sizeOf(value), 0);
	}

	fill() {
		this.capacity = this.used();
	}

	/** One atomic change to the disk. A value of null removes its key. */
	store(pairs) {
		this.step();
		const next = new Map(this.disk);
		for (const [key, value] of pairs) {
			if (value === null) next.delete(key);
			else next.set(key, value);
		}
		if (this.capacity < Infinity && this.used(next) > Math.max(this.capacity, this.used())) {
			throw new Error('Storage is full');
		}
		this.writes++;
		this.disk = next;
	}

	keys() {
		this.step();
		return [...this.disk.keys()];
	}

	read(keys) {
		this.step();
		return keys.map((key) => [key, this.disk.get(key) ?? null]);
	}
}
