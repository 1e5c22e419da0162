import fc from 'fast-check';

import { toOpenJournal, toWholeJournal } from '@/rules/open-journal';
import { launch } from '@/state/launch';
import { createAppStore } from '@/state/store';

import { anyCommand, perform } from '../support/commands';
import { countIdsFrom } from '../support/device/crypto';
import { installStorage, storage } from '../support/device/storage';
import { newStore, storedJournal } from '../support/journals';

jest.mock('@/db/sizes', () => ({ ROOT_SIZE: 1500, VOLUME_SIZE: 2000, RESERVE_SIZE: 8000 }));

const burst = fc.record({
	commands: fc.array(
		fc.oneof(
			{ weight: 80, arbitrary: anyCommand },
			{ weight: 1, arbitrary: fc.constant(['eraseAll']) },
		),
		{ minLength: 1, maxLength: 4 },
	),
	failingStep: fc.option(fc.nat(12), { freq: 2 }),
});

function expectInvariants({ matters, entries, events, focusMatterId }, earlierEvents) {
	const ids = matters.map((matter) => matter.id);
	if (focusMatterId)
		expect(matters.find((matter) => matter.id === focusMatterId).status).toBe('active');
	expect(new Set(entries.map((entry) => entry.matterId + entry.localDate)).size).toBe(
		entries.length,
	);
	expect([...entries, ...events].filter((row) => !ids.includes(row.matterId))).toEqual([]);

	const surviving = earlierEvents.filter((event) => ids.includes(event.matterId));
	expect(events.slice(0, surviving.length)).toEqual(surviving);
}

test('overlapping commands, some failing, keep the rules, and Redux, the store and storage agree', async () => {
	const kindsSeen = new Set();
	await fc.assert(
		fc.asyncProperty(
			fc.array(burst, { minLength: 10, maxLength: 40, size: 'max' }),
			async (bursts) => {
				jest.useFakeTimers({ now: new Date('2026-12-30T12:00:00Z') });
				installStorage();
				countIdsFrom(0);
				const store = newStore();
				const app = createAppStore(store);
				await app.dispatch(launch());

				let journal = await store.readAll();
				for (const { commands, failingStep } of bursts) {
					if (failingStep !== null) storage().injectFault('fail', failingStep);
					await Promise.all(commands.map((command) => perform(app, command)));
					storage().fault = null;

					const { events } = journal;
					journal = await store.readAll();
					expectInvariants(journal, events);
					expect(toWholeJournal(app.getState().journal)).toEqual(
						toWholeJournal(toOpenJournal(journal)),
					);
					journal.events.forEach((event) => kindsSeen.add(event.kind));
				}
				storage().relaunch();
				expect(await storedJournal()).toEqual(journal);
			},
		),
		{ seed: 20270107, numRuns: 120, endOnFailure: true },
	);
	expect(kindsSeen.size).toBe(14);
});
