/** What has been typed into a form. It lives outside React, so that a key redraws only its field. */
export class Edits<Field extends string> {
	texts: Partial<Record<Field, string>> = {};
	lastField: Field | null = null;
	private kept = this.texts;
	private readonly listeners = new Set<() => void>();

	readonly subscribe = (listener: () => void): (() => void) => {
		this.listeners.add(listener);
		return () => this.listeners.delete(listener);
	};

	/** Whether some of it has yet to reach storage. */
	get isPending(): boolean {
		return this.texts !== this.kept;
	}

	set(field: Field, text: string): void {
		this.lastField = field;
		this.update({ ...this.texts, [field]: text }, this.kept);
	}

	/** Runs a write of the edits so far. More may be typed while it is under way. */
	async keep(write: () => Promise<unknown>): Promise<void> {
		const { texts, kept } = this;
		await write();
		if (this.kept === kept || this.texts === texts) this.update(this.texts, texts);
	}

	clear(): void {
		const none = {};
		this.update(none, none);
	}

	private update(texts: typeof this.texts, kept: typeof this.texts): void {
		this.texts = texts;
		this.kept = kept;
		this.listeners.forEach((listener) => listener());
	}
}
