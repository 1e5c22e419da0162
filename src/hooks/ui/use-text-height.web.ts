import { type RefObject, useLayoutEffect } from 'react';

function fitToText(field: HTMLTextAreaElement): void {
	const { parentElement: parent, style, scrollTop } = field;
	if (!parent || field.offsetWidth === 0) return;
	// The field collapses to be measured. If the page shrank with it, it would lose its place.
	parent.style.minHeight = `${parent.offsetHeight}px`;
	style.overflowY = 'hidden';
	style.height = 'auto';
	const borders = field.offsetHeight - field.clientHeight;
	style.height = `${field.scrollHeight + borders}px`;
	parent.style.minHeight = '';
	if (field.scrollHeight > field.clientHeight) style.overflowY = 'auto';
	if (field.scrollTop !== scrollTop) field.scrollTop = scrollTop;
}

/**
 * Keeps a field as tall as its text, since not every browser has `field-sizing`. What it returns
 * is the field's `onLayout`, for when its width changes.
 */
export function useTextHeight(input: RefObject<unknown>): () => void {
	function fit(): void {
		const field = input.current;
		if (!(field instanceof HTMLTextAreaElement)) return;
		fitToText(field);
		// WebKit resolves `document.fonts.ready` while a font is still on its way.
		document.fonts.forEach((font) => {
			if (font.status === 'loading') font.loaded.then(fit, fit);
		});
	}

	useLayoutEffect(fit);
	return fit;
}
