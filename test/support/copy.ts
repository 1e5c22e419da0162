import { composeCopy } from '@/rules/files/readable-copy/document';

const LONDON = { locale: 'en-GB', timeZone: 'Europe/London' };

/** The readable copy on 3 April 2027, with the choices that Settings starts from unless given. */
export function copyOf(journal, choices = {}, region = LONDON) {
	const matterIds = new Set(journal.matters.map(({ id }) => id));
	const usual = { matterIds, period: { kind: 'all' }, hasDrafts: false, hasHistory: false };
	return composeCopy(journal, { ...usual, ...choices }, region, '2027-04-03');
}
