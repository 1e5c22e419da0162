import { type JSX, useMemo, useState } from 'react';
import { View } from 'react-native';

import { LongList } from '@/components/layout/long-list';
import { AppText } from '@/components/ui/app-text';
import { CheckRow } from '@/components/ui/check-row';
import { NoMatch } from '@/components/ui/no-match';
import { PillButton } from '@/components/ui/pill-button';
import { SearchBox } from '@/components/ui/search-box';
import { SelectAllOrNone } from '@/components/ui/select-all-or-none';
import { ChoiceSheet } from '@/components/ui/sheet';
import { COMMON_WORDS } from '@/constants/words/common';
import { COPY_WORDS } from '@/constants/words/copy';
import { MATTER_WORDS } from '@/constants/words/matters';
import { useSearch } from '@/hooks/ui/use-search';
import { mattersInCopyOrder } from '@/rules/files/readable-copy/document';
import { searchMatters } from '@/rules/views/search';
import { useAppSelector } from '@/state/store';
import type { Matter } from '@/types/journal';
import { toggled } from '@/utils/toggled';

interface ChecklistProps {
	readonly ids: ReadonlySet<string>;
	readonly onChange: (ids: ReadonlySet<string>) => void;
}

function Checklist({ ids, onChange }: ChecklistProps): JSX.Element {
	const { matters, focusMatterId } = useAppSelector((state) => state.journal);
	const { query, searchFor } = useSearch();
	const found = useMemo(
		() => searchMatters(mattersInCopyOrder(matters, focusMatterId), query),
		[matters, focusMatterId, query],
	);
	const selectFound = (): void => onChange(new Set([...ids, ...found.map(({ id }) => id)]));

	const renderRow = ({ id, title, status }: Matter): JSX.Element => (
		<CheckRow
			isChecked={ids.has(id)}
			onPress={() => onChange(toggled(ids, id))}
			className="mx-2"
		>
			<AppText kind="bookRow">{title}</AppText>
			<AppText kind="caption">{MATTER_WORDS.statuses[status]}</AppText>
		</CheckRow>
	);

	const header = (
		<View className="gap-3 px-2 pt-2">
			<SearchBox variant="secondary" label={MATTER_WORDS.search} onSearch={searchFor} />
			<SelectAllOrNone onAll={selectFound} onNone={() => onChange(new Set())} />
		</View>
	);

	return (
		<LongList
			rows={found}
			renderRow={renderRow}
			header={header}
			footer={found.length === 0 && <NoMatch />}
		/>
	);
}

interface MattersSheetProps {
	readonly initialIds: ReadonlySet<string>;
	/** However the sheet is closed, so that a matter that was unticked never goes. */
	readonly onClose: (chosenIds: ReadonlySet<string>) => void;
}

export function MattersSheet({ initialIds, onClose }: MattersSheetProps): JSX.Element {
	const [ids, setIds] = useState(initialIds);
	return (
		<ChoiceSheet isTall title={COPY_WORDS.matters} onClose={() => onClose(ids)}>
			<Checklist ids={ids} onChange={setIds} />
			<View className="px-4 py-3">
				<PillButton label={COMMON_WORDS.done} onPress={() => onClose(ids)} />
			</View>
		</ChoiceSheet>
	);
}
