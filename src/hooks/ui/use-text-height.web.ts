import { type RefObject, useCallback, useLayoutEffect, useRef } from 'react';

function overflows(field: HTMLElement): boolean {
	return field.scrollHeight > field.clientHeight;
}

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
	if (overflows(field)) style.overflowY = 'auto';
	if (field.scrollTop !== scrollTop) field.scrollTop = scrollTop;
}

/**
 * Keeps a field as tall as its text, since not every browser has `field-sizing`. What it returns
 * is the field's `onLayout`, for when its width changes.
 */
export function useTextHeight(input: RefObject<unknown>, text: string): () => void {
	const fit = useCallback(
		function fitField(): void {
			const field = input.current;
			if (!(field instanceof HTMLTextAreaElement)) return;
			if (field.style.height || overflows(field)) fitToText(field);
			// WebKit resolves `document.fonts.ready` while a font is still on its way.
			document.fonts.forEach((font) => {
				if (font.status === 'loading') font.loaded.then(fitField, fitField);
			});
		},
		[input],
	);

	const fitted = useRef<{ readonly field: unknown; readonly text: string }>(null);
	useLayoutEffect(() => {
		const [field, last] = [input.current, fitted.current];
		fitted.current = { field, text };
		const before = last && last.field === field ? last.text : null;
		if (text === before) return;
		// Measuring lays the page out twice more, and text that has only grown can't need less room.
		const hasOnlyGrown = before && text.startsWith(before);
		if (!hasOnlyGrown || (field instanceof HTMLElement && overflows(field))) fit();
	});
	return fit;
}
