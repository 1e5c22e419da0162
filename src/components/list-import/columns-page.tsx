import { type JSX, useState } from 'react';

import { FlowPage } from '@/components/layout/flow-page';
import { PageTitle } from '@/components/layout/page-title';
import { Labelled, RowCard } from '@/components/ui/group';
import { PillButton } from '@/components/ui/pill-button';
import { RadioRow } from '@/components/ui/rows';
import { TaskStatus } from '@/components/ui/task-status';
import { COMMON_WORDS } from '@/constants/words/common';
import { COLUMN_WORDS } from '@/constants/words/list-import';
import type { UnclearTable } from '@/hooks/list-import/use-list-reading';
import type { Task } from '@/hooks/ui/use-task';
import { openingWords } from '@/rules/views/list-preview';

const LONGEST_SHOWN = 60;

interface ColumnGroupProps<Index> {
	readonly label: string;
	readonly options: readonly {
		readonly index: Index;
		readonly title: string;
		readonly line?: string;
	}[];
	readonly chosen: Index;
	readonly onChoose: (index: Index) => void;
}

function ColumnGroup<Index>({
	label,
	options,
	chosen,
	onChoose,
}: ColumnGroupProps<Index>): JSX.Element {
	return (
		<Labelled label={label}>
			<RowCard role="radiogroup" aria-label={label}>
				{options.map(({ index, ...words }) => (
					<RadioRow
						key={String(index)}

						isChosen={index === chosen}

						onPress={() => onChoose(index)}
						{...words}
					/>
				))}
			</RowCard>
		</Labelled>
	);
}

interface ColumnsPageProps {
	readonly table: UnclearTable;
	readonly task: Task;
	readonly onSubmit: (table: UnclearTable) => void;
}

export function ColumnsPage({ table, task, onSubmit }: ColumnsPageProps): JSX.Element {
	const [choice, setChoice] = useState(table.choice);
	const options = table.columns.map(({ name, example }, index) => ({
		index,
		title: openingWords(name, LONGEST_SHOWN) || COLUMN_WORDS.unnamed(index + 1),
		line: openingWords(example, LONGEST_SHOWN),
	}));

	const footer = (
		<>
			<TaskStatus {...task} />
			<PillButton
				label={COMMON_WORDS.continue}
				onPress={() => onSubmit({ ...table, choice })}
			/>
		</>
	);

	return (
		<FlowPage footer={footer}>
			<PageTitle title={COLUMN_WORDS.title} line={COLUMN_WORDS.line} />
			<ColumnGroup
				label={COLUMN_WORDS.titles}
				options={options}
				chosen={choice.title}
				onChoose={(title) =>
					setChoice({ title, note: choice.note === title ? null : choice.note })
				}
			/>
			<ColumnGroup
				label={COLUMN_WORDS.notes}
				options={[
					{ index: null, title: COLUMN_WORDS.noNotes },
					...options.filter(({ index }) => index !== choice.title),
				]}
				chosen={choice.note}
				onChoose={(note) => setChoice({ ...choice, note })}
			/>
		</FlowPage>
	);
}
