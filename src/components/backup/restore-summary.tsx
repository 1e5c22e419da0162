import type { JSX } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Message } from '@/components/ui/message';
import { RESTORE_WORDS } from '@/constants/words/backup';
import type { CheckedBackup } from '@/hooks/use-restore';
import type { MergeSummary } from '@/rules/merge';
import { selectDateFormats } from '@/state/selectors';
import { useAppSelector } from '@/state/store';

const TABLES = ['matters', 'drafts', 'entries', 'events'] as const;
const EFFECTS = ['added', 'updated'] as const;

function describe(
	{ tallies, isFocusChanged }: MergeSummary,
	effect: 'added' | 'updated',
): string[] {
	const lines = TABLES.filter((table) => tallies[table][effect] > 0).map((table) =>
		RESTORE_WORDS.rows[table](tallies[table][effect]),
	);
	return effect === 'updated' && isFocusChanged ? [...lines, RESTORE_WORDS.focus] : lines;
}

interface RestoreSummaryProps {
	readonly backup: CheckedBackup;
}

export function RestoreSummary({
	backup: { exportedAt, preview },
}: RestoreSummaryProps): JSX.Element {
	const dates = useAppSelector(selectDateFormats);
	const assurance = preview.isAnyChange ? RESTORE_WORDS.removesNothing : RESTORE_WORDS.nothingNew;

	return (
		<>
			<AppText className="text-muted">
				{RESTORE_WORDS.madeOn(dates.dayAndTime(exportedAt))}
			</AppText>
			{EFFECTS.map((effect) => {
				const lines = describe(preview, effect);
				return (
					lines.length > 0 && (
						<View key={effect} className="gap-1 rounded-3xl bg-background p-4">
							<AppText kind="label" className="mb-1">
								{RESTORE_WORDS[effect]}
							</AppText>
							{lines.map((line) => (
								<AppText key={line}>{line}</AppText>
							))}
						</View>
					)
				);
			})}
			<Message
				isProblem={preview.isReplacing}
				text={preview.isReplacing ? RESTORE_WORDS.replaces : assurance}
			/>
		</>
	);
}
