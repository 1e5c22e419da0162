/** Each of these is sent to the page as text, so it can use nothing from outside itself. */

export function noteErrors() {
	const note = (text) => (sessionStorage.errors = `${sessionStorage.errors ?? ''}${text}\n`);
	console.error = (...values) => note(values.join(' '));
	addEventListener('error', (event) => note(event.message));
	addEventListener('unhandledrejection', (event) => note(event.reason));
	addEventListener('securitypolicyviolation', (event) => note(event.violatedDirective));
}

/** The middle of a control, once it is enabled, at rest and uncovered. */
export async function pointToPress(control) {
	control.scrollIntoView({ block: 'nearest' });
	const { left, top, width, height } = control.getBoundingClientRect();
	await new Promise(requestAnimationFrame);
	await new Promise(requestAnimationFrame);
	const now = control.getBoundingClientRect();
	const point = { x: Math.round(left + width / 2), y: Math.round(top + height / 2) };
	const isReady =
		now.left === left &&
		now.top === top &&
		control.getAttribute('aria-disabled') !== 'true' &&
		control.contains(document.elementFromPoint(point.x, point.y));
	return isReady ? point : null;
}

export function readField(field) {
	let scroller = field.parentElement;
	while (scroller.parentElement && getComputedStyle(scroller).overflowY !== 'auto')
		scroller = scroller.parentElement;
	const { bottom } = field.getBoundingClientRect();
	const padding = parseFloat(getComputedStyle(field).paddingBottom);
	const halfLine = parseFloat(getComputedStyle(field).lineHeight) / 2;
	return {
		text: field.value,
		hasFocus: field === document.activeElement,
		height: field.offsetHeight,
		showsAll: field.scrollHeight <= field.clientHeight,
		isScrolled: field.scrollTop > 0,
		isLastLineInView: bottom - padding - halfLine < scroller.getBoundingClientRect().bottom,
		pageScroll: Math.round(scroller.scrollTop),
	};
}

/** Stands in for the browser's own file windows: the picker gets the file that was last saved. */
export function pickWhatIsSaved() {
	const createObjectURL = URL.createObjectURL;
	URL.createObjectURL = (blob) => createObjectURL((window.savedFile = blob));
	HTMLAnchorElement.prototype.click = () => {};
	HTMLInputElement.prototype.dispatchEvent = function pick() {
		const picked = new DataTransfer();
		picked.items.add(new File([window.savedFile], 'backup.json'));
		this.files = picked.files;
		return EventTarget.prototype.dispatchEvent.call(this, new Event('change'));
	};
}
