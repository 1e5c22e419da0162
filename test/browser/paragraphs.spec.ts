import { expect } from '@playwright/test';

import { setFocus } from '@/rules/commands/focus';
import { saveMatter } from '@/rules/commands/matters';

import { Recorder } from '../../dev/journals/recorder';
import { axeViolations } from '../support/audits';
import { test } from '../support/browser';

const ENGLISH = 'Ring the landlord!';
const PERSIAN = 'فردا زنگ بزن!';

/** Opens the page of a matter whose note and first step were edited from one text to another. */
async function openEdited(app, before, after) {
	const recorder = new Recorder('paragraphs');
	recorder.startDay('2027-04-01');
	const id = recorder.addMatter({ title: 'Rent', note: before, firstStep: before });
	const edited = { id, title: 'Rent', note: after, firstStep: after };
	recorder.run((state, context) => saveMatter(state, edited, context));
	recorder.run((state, context) => setFocus(state, id, context));
	await app.load(recorder.journal);
	await app.page.goto(`/matter?id=${id}`);
	await app.text('Created ·').waitFor();
}

/** For each "!" in view, the letter before it and the side of that letter on which it is drawn. */
function endings(page) {
	return page.locator('#root').evaluate((root) => {
		const found = [];
		const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
		for (let node = walker.nextNode(); node; node = walker.nextNode()) {
			if (!node.parentElement.checkVisibility({ visibilityProperty: true })) continue;
			for (const { index } of node.data.matchAll(/.!/g)) {
				const [letter, mark] = [index, index + 1].map((start) => {
					const range = new Range();
					range.setStart(node, start);
					range.setEnd(node, start + 1);
					return range.getBoundingClientRect().left;
				});
				found.push(`${node.data[index]} ${mark > letter ? 'right' : 'left'}`);
			}
		}
		return [...new Set(found)].sort();
	});
}

for (const [first, lines] of [
	['English', [ENGLISH, PERSIAN]],
	['Persian', [PERSIAN, ENGLISH]],
]) {
	const text = lines.join('\n');

	test(`with ${first} first, each "!" ends its own line on the page, in History and on Focus`, async ({
		app,
		page,
	}) => {
		await openEdited(app, 'Late again. '.repeat(8).trim(), text);
		await app.press('Show before and after');
		expect(await endings(page)).toEqual(['d right', 'ن left']);
		await app.launch();
		await app.text(PERSIAN).waitFor();
		expect(await endings(page)).toEqual(['d right', 'ن left']);
	});

	test(`with ${first} first, each line of a field starts at its own side`, async ({
		app,
		page,
	}) => {
		await page.goto('/capture');
		const field = app.field('Note');
		await field.fill(text);
		const { width } = await field.boundingBox();
		const [top, height] = await field.evaluate((box) =>
			['paddingTop', 'lineHeight'].map((name) => parseFloat(getComputedStyle(box)[name])),
		);
		for (const [row, line] of lines.entries()) {
			const caretAt = async (share) => {
				const x = width * (line === ENGLISH ? share : 1 - share);
				await field.click({ position: { x, y: top + height * (row + 0.5) } });
				return (await field.evaluate((box) => box.selectionStart)) - text.indexOf(line);
			};
			expect(await caretAt(0.1)).toBeLessThan(line.length / 2);
			expect(await caretAt(0.7)).toBe(line.length);
		}
	});
}

test('History shows and says where a line break was added', async ({ app, page }) => {
	await openEdited(app, 'Late again', 'Late\nagain');
	const changes = page.getByRole('group', { name: "Line break added after 'Late'", exact: true });
	await expect(changes).toHaveText([/^Late ¶again/, /^Late ¶again/]);
	await app.sees("Line break added after 'Late'", 2);
	expect(await axeViolations(page)).toEqual([]);
});
