import { type JSX, memo } from 'react';

import { AppText } from '@/components/ui/app-text';
import { CheckRow } from '@/components/ui/check-row';
import { LIMITS } from '@/constants/limits';
import { LIST_WORDS } from '@/constants/words/list-import';
import { useLanguage } from '@/hooks/ui/use-language';
import { openingWords, type PreviewItem } from '@/rules/views/list-preview';

interface ItemRowProps {
	readonly item: PreviewItem;
	readonly isChecked: boolean;
	readonly onToggle: (id: string) => void;
}

export const ItemRow = memo(function ItemRow({
	item,
	isChecked,
	onToggle,
}: ItemRowProps): JSX.Element {
	useLanguage();
	const note = openingWords(item.note, LIMITS.title);
	return (
		<CheckRow isChecked={isChecked} onPress={() => onToggle(item.id)}>
			<AppText kind="bookRow">{openingWords(item.title, LIMITS.title)}</AppText>
			{note ? (
				<AppText kind="secondary" numberOfLines={2}>
					{note}
				</AppText>
			) : null}
			{item.reason && (
				<AppText kind="caption" className="pt-0.5 font-medium">
					{LIST_WORDS.reasons[item.reason]}
				</AppText>
			)}
		</CheckRow>
	);
});
