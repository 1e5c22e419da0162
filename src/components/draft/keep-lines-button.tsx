import { type JSX, useMemo } from 'react';

import { PillButton } from '@/components/ui/pill-button';
import { DRAFT_WORDS } from '@/constants/words/drafts';
import { type TextForm, useTyped } from '@/hooks/writing/use-text-form';
import { draftsFromLines } from '@/rules/typed-list';
import type { MatterField, Writing } from '@/types/journal';

interface KeepLinesButtonProps {
	readonly form: TextForm<MatterField>;
	readonly onPress: () => void;
}

const hasLines = ({ title }: Writing): boolean => /[\n\r\u2028\u2029]/.test(title);

/** Shows while the title's lines would make several drafts. */
export function KeepLinesButton({ form, onPress }: KeepLinesButtonProps): JSX.Element | null {
	const title = useTyped(form, (typed) => (hasLines(typed) ? typed.title : ''));
	const note = useTyped(form, (typed) => (hasLines(typed) ? typed.note : ''));
	const count = useMemo(
		() => (title ? draftsFromLines({ title, note }).length : 0),
		[title, note],
	);
	if (count < 2) return null;
	return <PillButton variant="tertiary" label={DRAFT_WORDS.keepMany(count)} onPress={onPress} />;
}
