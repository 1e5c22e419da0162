import { draftsFromLines } from '@/rules/typed-list';

import { openStore } from '../support/journals';

test.each([
	['headings', '# Home\n- Rent\n## Work', ['Home', 'Rent', 'Work']],
	['an underlined heading', 'Home\n====\nRent', ['Home', 'Rent']],
	['front matter', '---\nmum: ring her\n---\nRent', ['mum: ring her', 'Rent']],
	['done lines', '- [x] Rent\n- [-] Tax\nx ray', ['Rent', 'Tax', 'x ray']],
	['a lone number', 'I owe\n450.', ['I owe', '450.']],
])('typed lines keep %s', (_what, title, titles) => {
	expect(draftsFromLines({ title, note: '' }).map((draft) => draft.title)).toEqual(titles);
});

test('the number offered is the number stored, with every word, past the limits too', async () => {
	const words = Array.from({ length: 2000 }, (_, index) => `w${index}`);
	const [line, below, note] = [0, 700, 1400].map((at) => words.slice(at, at + 700).join(' '));
	const drafts = draftsFromLines({ title: `${line}\nRent\n  ${below}`, note });
	const stored = (await (await openStore()).addDrafts(drafts)).change.added.drafts;

	expect(stored).toHaveLength(drafts.length);
	const kept = stored.flatMap((draft) => `${draft.title} ${draft.note}`.match(/\S+/g));
	expect(kept.sort()).toEqual([...words, 'Rent'].sort());
});
