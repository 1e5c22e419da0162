import type { WholeJournal } from '@/types/journal';

/** A backup that 1.0.0 can read. It has no closing words, and a finished step is an edit there. */
export function format1Backup({ matters, events, ...rest }: WholeJournal): string {
	const journal = {
		...rest,
		matters: matters.map(
			({ closingWords: _words, hasFinishedStep: _mark, ...matter }) => matter,
		),
		events: events
			.filter(({ kind }) => kind !== 'closing_words_changed')
			.map((event) =>
				event.kind === 'step_finished'
					? { ...event, kind: 'field_edited', field: 'firstStep' }
					: event,
			),
	};
	return JSON.stringify({
		format: 'setdown-backup',
		version: 1,
		exportedAt: new Date().toISOString(),
		journal,
	});
}
