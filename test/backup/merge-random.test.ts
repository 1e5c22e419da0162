import fc from 'fast-check';

import { mergeJournals } from '@/rules/files/merge/merge-journals';

import { essenceOf, expectSafeRestore } from '../support/merge/any-restore';
import { copyOf, DAY, Device, newWorld } from '../support/merge/device';
import { expectRulesHold } from '../support/merge/oracle';
import { damage, doSomething, loseRows, pick, upsetClock } from '../support/merge/random-work';

const SEED = Number(process.env.MERGE_SEED ?? 9);
const RUNS = Number(process.env.MERGE_RUNS ?? 100);
const ROUNDS = 8;

function forManyWorlds(test) {
	const property = fc.property(fc.noBias(fc.nat()), (seed) => test(newWorld(seed)));
	fc.assert(property, { seed: SEED, numRuns: RUNS, endOnFailure: true });
}

function restoreInTurn(...journals) {
	return essenceOf(journals.reduce((ours, next) => mergeJournals(ours, copyOf(next)).journal));
}

/** Notes in `seen` which lines the device held when it wrote each new one. */
function work(device, steps, seen) {
	for (let step = 0; step < steps; step++) {
		if (device.world.random() < 0.1) upsetClock(device);
		const held = new Set(device.journal.events.map((event) => event.id));
		doSomething(device);
		for (const { id } of device.journal.events.filter((event) => !held.has(event.id))) {
			seen.set(id, new Set(held));
			held.add(id);
		}
	}
}

/** Two or three devices work apart. After each round, one is handed a backup, often an old one. */
function swapBackups(world, seen, restore) {
	const first = new Device(world);
	work(first, 8, seen);
	const devices = Array.from(
		{ length: pick(world, [2, 3]) },
		() => new Device(world, first.journal),
	);
	devices.forEach(upsetClock);

	const backups = [first.journal];
	for (let round = 0; round < ROUNDS; round++) {
		if (world.random() < 0.2) world.now += DAY;
		for (const device of devices) work(device, pick(world, [0, 1, 3, 7]), seen);
		backups.push(...devices.map((device) => device.journal));
		const device = pick(world, devices);
		const latest = devices.filter((other) => other !== device).map((other) => other.journal);
		restore(device, pick(world, world.random() < 0.7 ? latest : backups), pick(world, backups));
	}
}

test('devices with wrong clocks work apart and swap backups, and every rule holds', () => {
	forManyWorlds((world) => {
		const notes = { seen: new Map(), origins: new Map() };
		swapBackups(world, notes.seen, (device, backup, another) => {
			const ours = device.journal;
			const summary = device.restore(backup);

			expectSafeRestore(ours, backup, device.journal, summary);
			expectRulesHold(ours, backup, device.journal, summary, notes);
			expect(restoreInTurn(backup, ours)).toEqual(essenceOf(device.journal));
			expect(restoreInTurn(ours, another, backup)).toEqual(
				restoreInTurn(device.journal, another),
			);
		});
	});
});

test('with either side damaged or edited by hand, no word is lost and a second restore is idle', () => {
	forManyWorlds((world) => {
		const maybeDamage = (journal) =>
			world.random() < 0.5 ? maybeDamage(damage(world, journal)) : journal;
		swapBackups(world, new Map(), (device, wholeBackup) => {
			const [ours, backup] = [maybeDamage(device.journal), maybeDamage(wholeBackup)];
			device.journal = ours;
			const summary = device.restore(backup);

			expectSafeRestore(ours, backup, device.journal, summary);
		});
	});
});

test('a whole backup mends lost rows exactly, and a backup with gaps adds nothing to the whole', () => {
	forManyWorlds((world) => {
		swapBackups(world, new Map(), (device, backup) => {
			device.restore(backup);
			const whole = device.journal;
			const damaged = loseRows(world, loseRows(world, whole));
			// A lost wording of a draft stays away if another holds it whole.
			const { drafts: _, ...rows } = essenceOf(whole);

			expect(restoreInTurn(damaged, whole)).toMatchObject(rows);
			expect(restoreInTurn(whole, damaged)).toMatchObject(rows);
		});
	});
});
