import { useState } from 'react';

import { LIST_WORDS } from '@/constants/words/list-import';
import { useIncomingFile } from '@/hooks/file/use-file-picker';
import { type Task, useTask } from '@/hooks/ui/use-task';
import { type ListPreview, previewList } from '@/rules/views/list-preview';
import { findList, readListBytes } from '@/services/list-file';
import { useAppSelector } from '@/state/store';
import type { PickedFile } from '@/types/files';
import type { ColumnChoice, UnclearColumns } from '@/types/list';

export interface UnclearTable extends UnclearColumns {
	readonly bytes: Uint8Array;
	readonly choice: ColumnChoice;
}

interface ListReading {
	readonly preview: ListPreview | null;
	/** Null unless the file is a table whose columns the person has to choose. */
	readonly table: UnclearTable | null;
	readonly task: Task;
	readonly chooseFile: () => Promise<void>;
	readonly readTable: (table: UnclearTable) => void;
	readonly closePreview: () => void;
}

/** Reads the file that was picked on the way here, or one chosen now. Leaving cancels it. */
export function useListReading(): ListReading {
	const task = useTask();
	const journal = useAppSelector((state) => state.journal);
	const [preview, setPreview] = useState<ListPreview | null>(null);
	const [table, setTable] = useState<UnclearTable | null>(null);

	async function show(bytes: Uint8Array, choice?: ColumnChoice): Promise<void> {
		const found = await findList(bytes, choice);
		if ('items' in found) setPreview(previewList(found, journal));
		else setTable({ ...found, bytes, choice: { title: 0, note: null } });
	}

	function readFile(file: PickedFile): void {
		setPreview(null);
		void task.run(LIST_WORDS.reading, async (signal) => {
			const bytes = await readListBytes(file).finally(file.release);
			signal.throwIfAborted();
			await show(bytes);
		});
	}

	function readTable(chosen: UnclearTable): void {
		setTable(chosen);
		void task.run(LIST_WORDS.reading, () => show(chosen.bytes, chosen.choice));
	}

	return {
		preview,
		table,
		task,
		chooseFile: useIncomingFile(readFile),
		readTable,
		closePreview: () => setPreview(null),
	};
}
