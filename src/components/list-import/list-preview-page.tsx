import { type JSX, useCallback, useState } from 'react';

import { ListPage } from '@/components/layout/list-page';
import { ItemRow } from '@/components/list-import/item-row';
import { LeftOut } from '@/components/list-import/left-out';
import { AppText } from '@/components/ui/app-text';
import { Message } from '@/components/ui/message';
import { PillButton } from '@/components/ui/pill-button';
import { SelectAllOrNone } from '@/components/ui/select-all-or-none';
import { TaskStatus } from '@/components/ui/task-status';
import { COLUMN_WORDS, LIST_WORDS } from '@/constants/words/list-import';
import { useListAdding } from '@/hooks/list-import/use-list-adding';
import type { ListPreview, PreviewItem } from '@/rules/views/list-preview';
import { toggled } from '@/utils/toggled';

function idsOf(items: readonly PreviewItem[]): ReadonlySet<string> {
	return new Set(items.map(({ id }) => id));
}

interface ListPreviewPageProps extends ListPreview {
	/** Given where the person chose the columns. */
	readonly onChangeColumns?: () => void;
}

export function ListPreviewPage({
	items,
	leftOut,
	onChangeColumns,
}: ListPreviewPageProps): JSX.Element {
	const { task, isDone, add } = useListAdding();
	const [ids, setIds] = useState(() => idsOf(items.filter(({ reason }) => !reason)));
	// A failure gives way to the count once the ticks differ from those that were tried.
	const [triedIds, setTriedIds] = useState(ids);

	const toggle = useCallback((id: string) => setIds((before) => toggled(before, id)), []);

	function handleAdd(): void {
		setTriedIds(ids);
		add(items.filter(({ id }) => ids.has(id)));
	}

	const bar = (
		<>
			{task.progress || (task.failure && ids === triedIds) ? (
				<TaskStatus {...task} className="px-1" />
			) : (
				<Message text={LIST_WORDS.ticked(ids.size)} className="text-center" />
			)}
			<PillButton
				label={LIST_WORDS.add}
				isDisabled={ids.size === 0 || isDone}
				onPress={handleAdd}
			/>
		</>
	);

	return (
		<ListPage
			title={LIST_WORDS.action}
			line={LIST_WORDS.found(items.length)}
			isReadOnly={false}
			rows={items}
			renderRow={(item) => (
				<ItemRow item={item} isChecked={ids.has(item.id)} onToggle={toggle} />
			)}
			bar={bar}
		>
			<LeftOut counts={leftOut} className="px-1" />
			{onChangeColumns && (
				<AppText kind="secondary" className="px-1">
					{COLUMN_WORDS.firstRow}
				</AppText>
			)}
			<SelectAllOrNone onAll={() => setIds(idsOf(items))} onNone={() => setIds(new Set())}>
				{onChangeColumns && (
					<PillButton
						size="sm"
						variant="tertiary"
						label={COLUMN_WORDS.change}
						onPress={onChangeColumns}
					/>
				)}
			</SelectAllOrNone>
		</ListPage>
	);
}
