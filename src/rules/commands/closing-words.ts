import { LIMITS } from '@/constants/limits';
import { RefusalError } from '@/errors/refusal-error';
import { type CommandContext, newEvent } from '@/rules/commands/events';
import { discardText, together } from '@/rules/commands/unsaved';
import { requireMatter } from '@/rules/open-journal';
import type { ChangeSet } from '@/types/change-set';
import type { Matter, OpenJournal } from '@/types/journal';
import { countExcess } from '@/utils/characters';
import { isBlank } from '@/utils/text';

/** A matter with none lacks the field, as every matter from format 1 does. */
export function withClosingWords(
	{ closingWords: _old, ...matter }: Matter,
	closingWords: string | null,
): Matter {
	return closingWords === null ? matter : { ...matter, closingWords };
}

export function saveClosingWords(
	journal: OpenJournal,
	id: string,
	text: string,
	context: CommandContext,
): ChangeSet {
	const old = requireMatter(journal, id);
	if (old.closedAt === null) throw new RefusalError('wrong-status');
	if (countExcess(text.trim(), LIMITS.closingWords) > 0) throw new RefusalError('invalid-text');

	const [before, after] = [old.closingWords ?? null, isBlank(text) ? null : text.trim()];
	const typed = discardText(journal, { ownerId: id }, ['closingWords']);
	if (before === after) return typed;

	const matter = withClosingWords({ ...old, updatedAt: context.at }, after);
	const events = [newEvent(context, id, 'closing_words_changed', { before, after })];
	return together({ added: { matters: [matter], events }, removed: { matters: [old] } }, typed);
}
