import { PAGE_STYLE } from '@/constants/print-style';
import { fontRules } from '@/services/print-fonts';

export async function readPrintStyle(): Promise<string> {
	return (await fontRules(async ({ uri }) => uri)) + PAGE_STYLE;
}

/** expo-print would print the app's own page, so the document gets a frame of its own. */
export async function printPdf(html: string): Promise<null> {
	const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, inert: true });
	// Some browsers print nothing from a frame with `display: none`.
	frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
	const printing = new AbortController();
	const remove = (): void => {
		frame.remove();
		printing.abort();
	};

	try {
		await new Promise((resolve) => {
			frame.onload = resolve;
			document.body.append(frame);
		});
		const view = frame.contentWindow;
		if (!view) throw new Error('The frame has no window');
		await Promise.allSettled(Array.from(view.document.fonts, (font) => font.load()));

		view.addEventListener('afterprint', () => setTimeout(remove));
		// Not every browser reports that its dialog has closed, but using the page shows it.
		for (const use of ['pointerdown', 'click', 'keydown', 'popstate'])
			window.addEventListener(use, remove, { capture: true, signal: printing.signal });
		view.print();
		return null;
	} catch (error) {
		remove();
		throw error;
	}
}
