import sortBy from 'lodash/sortBy';
import { randomUUID } from 'node:crypto';

import { createJournalDb } from '@/db/create-journal-db';
import { rowsOf } from '@/db/tables';
import { NO_WRITING } from '@/rules/writing';

const { createJournalStore } = jest.requireActual('@/services/create-journal-store');

export const draftOf = (fields) => ({ id: randomUUID(), ...NO_WRITING, ...fields });

export const sortedRows = (journal) => sortBy(rowsOf(journal), 'id');

export const newStore = (migrations) => createJournalStore(createJournalDb(migrations));

/** The production store, opened on whatever the storage model holds. */
export async function openStore(migrations) {
	const store = newStore(migrations);
	await store.open();
	return store;
}

/** Waits for what follows a commit, such as writing the spare. */
export const idle = (store) => store.listEvents('', 0);

export async function storeJournal(journal) {
	const store = await openStore();
	await store.restore(journal);
	await idle(store);
	return store;
}

/** What a fresh launch would find. */
export const storedJournal = async (migrations) => (await openStore(migrations)).readAll();

export async function addMatter(store, fields) {
	const draft = draftOf(fields);
	await store.saveDraft(draft);
	return (await store.promoteDraft(draft)).change.added.matters[0];
}
