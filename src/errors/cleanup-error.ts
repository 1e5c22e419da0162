/** A deletion took effect, but some of what it removed is still in storage. */
export class CleanupError extends Error {
	constructor() {
		super('Deleted values remain in storage');
	}
}
