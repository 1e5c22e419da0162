import { screen } from '@testing-library/react-native';
import MarkdownIt from 'markdown-it';
import { randomUUID } from 'node:crypto';

import { toMarkdown } from '@/rules/files/readable-copy/to-markdown';
import { readRegion } from '@/services/region';
import { createDateFormats } from '@/utils/date-format';

import { copyOf } from '../support/copy';
import { setRegion } from '../support/device/region';
import { storage } from '../support/device/storage';
import { storedJournal } from '../support/journals';
import { phone } from '../support/phone';

const button = (name) => screen.getByRole('button', { name });

/** As version 1.0.0 left it, after restoring a backup that held this instant. */
function storeWithDate(at) {
	const [localDate] = at.split('T');
	const matterId = randomUUID();
	const writing = { note: '', firstStep: 'Call', createdAt: at, updatedAt: at };
	const open = {
		status: 'active',
		statusBeforeArchive: null,
		closedAt: null,
		sourceDraftId: null,
	};
	const answer = { localDate, outcome: 'stepped', note: '' };
	const entry = { matterId, ...answer, recordedAt: at, updatedAt: at };
	const event = { matterId, at, kind: 'entry_recorded', field: null, before: null };
	const root = {
		appState: { focusMatterId: matterId, schemaVersion: 1, lastOpenedLocalDate: '2027-04-03' },
		deletedMatterIds: [],
		volumes: [],
		recent: {
			drafts: [{ id: randomUUID(), title: 'Passport', ...writing }],
			matters: [{ id: matterId, title: 'Rent', ...writing, ...open }],
			entries: [
				{ id: randomUUID(), ...entry },
				{ id: randomUUID(), ...entry, localDate: '2027-04-02' },
			],
			events: [{ id: randomUUID(), ...event, after: JSON.stringify(answer) }],
		},
	};
	storage().write([['setdown/v1/journal', JSON.stringify(root)]]);
}

describe.each(['Pacific/Kiritimati', 'America/Los_Angeles'])('in %s', (timeZone) => {
	test.each([
		['0001-01-01', '00:00', 'Previous month'],
		['0027-04-03', '08:12', 'Previous month'],
		['9999-12-31', '23:59', null],
	])('a stored %s at %s shows with its whole year', async (day, time, turn) => {
		setRegion({ timeZone });
		storeWithDate(`${day}T${time}:00.000Z`);
		await phone.launch();
		await phone.tab('Drafts');
		phone.sees(new RegExp(`^Edited ${day}`));

		await phone.tab('Matters');
		await phone.press(/^Rent/);
		phone.sees(new RegExp(`Created ${day}`));
		phone.sees(new RegExp(`^Took a step · ${day},\\s${time}$`));

		await phone.press('See the whole log');
		if (turn) await phone.press(turn);
		phone.sees(day.slice(0, 7));
		expect(button(`${day}, stepped`)).toBeOnTheScreen();
		await phone.press(turn ? 'Next month' : 'Previous month');
		phone.sees('April 2027');

		const blocks = copyOf(await storedJournal(), { hasHistory: true }, readRegion());
		const copy = new MarkdownIt().render(toMarkdown(blocks));
		expect(copy).toContain(`Active · Set down ${day}`);
		expect(copy).toContain(`<li>${day} · Took a step`);
		expect(copy).toContain(`<li>${day}, ${time} · Took a step`);
	});
});

test('a clock reset to 1970 gives ordinary dates, one page of the calendar from the rest', async () => {
	setRegion({ timeZone: 'America/Los_Angeles' });
	storeWithDate('1970-01-01T00:00:00.000Z');
	await phone.launch('/matters');
	await phone.press(/^Rent/);
	phone.sees(/Created 31 Dec 1969/);
	await phone.press('See the whole log', 'Previous month');
	phone.sees('January 1970');
	expect(button('Previous month')).toBeDisabled();
});

test.each(['+010000-01-01', '-000001-12-31'])(
	'an instant that an offset took to %s is shown',
	(day) => {
		expect(createDateFormats(readRegion()).dayAndTime(`${day}T04:00:00.000Z`)).toBe(
			`${day}, 04:00`,
		);
	},
);
