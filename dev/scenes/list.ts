import type { Scene } from './tour';
import { go, press, via, type Way } from './ways';

const NOTES = `# On my mind
- [ ] Ask about the boiler service
  The number is on the sticker by the meter.
- [x] Renew the parking permit
- [ ] Write back to Aunt Meera before her birthday, and say sorry for missing the last one
- [-] Book the hall for June
- [ ] صحبت با صاحب‌خانه دربارهٔ نم دیوار
- [ ] https://example.com/${'letters'.repeat(20)}
`;

const TABLE =
	'When,What is wrong,Who can help\nMonday,The tap drips,Sam next door\nMay,The lease ends,The agency\n';

const TRASHED = JSON.stringify({ activeNotes: [], trashedNotes: [{ id: '1', content: 'Old' }] });

const bringIn = (contents: string): Way => via(go('/settings'), (app) => app.pickList(contents));

/** From a new install. */
export const LIST_SCENES: readonly Scene[] = [
	['list-choose', go('/settings/list'), 'Choose a file'],
	['list-refused', bringIn('%PDF-1.7\n'), 'Nothing was brought in'],
	['list-empty', bringIn(TRASHED), 'Choose another file'],
	['list-columns', bringIn(TABLE), 'Which columns?'],
	['list-table', press('Continue'), 'Change columns'],
	['list-preview', bringIn(NOTES), 'Marked as done'],
	['list-added', press('Add to Drafts'), 'drafts added'],
	['list-again', bringIn(NOTES), 'Already in Drafts'],
];
