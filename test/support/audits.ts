import AxeBuilder from '@axe-core/playwright';

// Each audit resolves to a list of what is wrong on the screen or dialog in front.

const CONTROLS = 'button, input, textarea, [role=button], [role=tab], [role=switch], [role=radio]';

async function front(page) {
	const dialog = page.getByRole('dialog');
	return (await dialog.count()) > 0 ? dialog : page.locator('#root');
}

const controls = async (page) => (await front(page)).locator(CONTROLS).filter({ visible: true });

export async function axeViolations(page) {
	const { violations } = await new AxeBuilder({ page })
		.options({ rules: { 'label-content-name-mismatch': { enabled: true } } })
		.setLegacyMode()
		.analyze();
	return violations.flatMap(({ id, nodes }) =>
		nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`),
	);
}

/** Seven days of 48 don't fit a narrow window, so there a calendar's days are only as tall. */
export async function smallTargets(page) {
	return (await controls(page)).evaluateAll((elements) =>
		elements
			.filter(({ offsetWidth, offsetHeight, parentElement }) => {
				const isDay = innerWidth < 384 && parentElement.parentElement.children.length === 7;
				return offsetHeight < 48 || offsetWidth < (isDay ? 38 : 48);
			})
			.map((element) => element.ariaLabel ?? element.textContent),
	);
}

/** Tab must reach every control in front, and nothing behind it. */
export async function keyboardGaps(page) {
	const area = await (await front(page)).elementHandle();
	const pending = await page.evaluateHandle(
		(elements) =>
			new Set(
				elements.filter(
					(element) =>
						!element.disabled && element.getBoundingClientRect().top < innerHeight * 4,
				),
			),
		await (await controls(page)).elementHandles(),
	);
	const strays = [];
	for (
		let presses = 0;
		presses < 250 && (await pending.evaluate((set) => set.size)) > 0;
		presses++
	) {
		await page.keyboard.press('Tab');
		const stray = await area.evaluate((root, set) => {
			const { activeElement, body } = document;
			set.delete(activeElement);
			const isInFront =
				root.contains(activeElement) && !activeElement.closest('[aria-hidden=true]');
			return isInFront || activeElement === body
				? null
				: activeElement.outerHTML.slice(0, 120);
		}, pending);
		if (stray) strays.push(`reached ${stray}`);
	}
	return [
		...strays,
		...(await pending.evaluate((set) =>
			[...set].map((element) => `missed ${element.ariaLabel ?? element.textContent}`),
		)),
	];
}

/** Text that leaves its box or the window, or lies on other text. A set number of lines may clip. */
export async function overflows(page) {
	return (await front(page)).evaluate((root) => {
		const faults = [];
		const lines = [];
		const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
		for (let node = walker.nextNode(); node; node = walker.nextNode()) {
			const box = node.parentElement.closest(':not(span)');
			const style = getComputedStyle(box);
			const isAbridged = style.textOverflow === 'ellipsis';
			if (
				!node.data.trim() ||
				!box.checkVisibility({ visibilityProperty: true }) ||
				box.matches('textarea')
			)
				continue;
			if (style.pointerEvents === 'none' && box.closest('[role=alert]')) continue;

			let layer = box;
			const { left, right, top, bottom } = box.getBoundingClientRect();
			let isCut = !isAbridged && box.scrollWidth > box.clientWidth + 1;
			for (; layer !== root; layer = layer.parentElement) {
				const frame = layer.getBoundingClientRect();
				const { overflowY, display } = getComputedStyle(layer);
				if (display === 'contents') continue;
				isCut ||= left < frame.left - 1 || right > frame.right + 1;
				if (/auto|scroll/.test(overflowY)) break;
				isCut ||=
					(overflowY === 'hidden' || layer.matches('button')) &&
					(top < frame.top - 1 || bottom > frame.bottom + 1);
			}
			if (isCut || (layer === root && bottom > innerHeight))
				faults.push(`cut off: ${node.data}`);

			const under = lines.find(
				(other) =>
					other.layer === layer &&
					other.box !== box &&
					Math.min(right, other.right) - Math.max(left, other.left) > 1 &&
					Math.min(bottom, other.bottom) - Math.max(top, other.top) > 1,
			);
			if (under) faults.push(`overlaps ${under.box.textContent}: ${node.data}`);
			lines.push({ box, layer, left, right, top, bottom });
		}
		return faults;
	});
}

/** Controls that a finger can't land on, however the screen is scrolled. */
export async function outOfReach(page) {
	return (await controls(page)).evaluateAll((elements) => {
		const scrolled = [...document.querySelectorAll('*')].map((element) => [
			element,
			element.scrollTop,
		]);
		const isReached = (element, block) => {
			element.scrollIntoView({ block });
			const { left, width, top, height } = element.getBoundingClientRect();
			return element.contains(
				document.elementFromPoint(left + width / 2, top + Math.min(height / 2, 24)),
			);
		};
		const missed = elements.filter(
			(element) =>
				!element.disabled && !isReached(element, 'center') && !isReached(element, 'start'),
		);
		scrolled.forEach(([element, top]) => (element.scrollTop = top));
		return missed.map((element) => element.ariaLabel ?? element.textContent);
	});
}
