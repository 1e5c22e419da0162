/** A phone's scroll view already keeps room for a message under the caret. */
export function reveal(_view: unknown): void {}
