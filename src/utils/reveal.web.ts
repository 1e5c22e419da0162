/** Scrolls just enough to show the view. */
export function reveal(view: Element | null): void {
	view?.scrollIntoView({ block: 'nearest' });
}
