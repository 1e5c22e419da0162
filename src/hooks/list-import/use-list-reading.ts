import { useEffectEvent, useLayoutEffect, useState } from 'react';

import { LIST_WORDS } from '@/constants/words/list-import';
import { useFilePicker } from '@/hooks/file/use-file-picker';
import { type Task, useTask } from '@/hooks/ui/use-task';
import { usePickedFile } from '@/providers/picked-file';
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
	const picked = usePickedFile();
	const journal = useAppSelector((state) => state.journal);
	const [preview, setPreview] = useState<ListPreview | null>(null);
	const [table, setTable] = useState<UnclearTable | null>(null);

	async function show(bytes: Uint8Array, choice?: ColumnChoice): Promise<void> {
		const found = await findList(bytes, choice);
		if ('items' in found) setPreview(previewList(found, journal));
		else setTable({ ...found, bytes, choice: { title: 0, note: null } });
	}

	function readFile(file: PickedFile | null): void {
		if (!file) return;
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

	const handleArrival = useEffectEvent(() => readFile(picked.take()));
	// Before the first paint, so that "Choose a file" doesn't flash after a pick.
	useLayoutEffect(() => handleArrival(), []);

	return {
		preview,
		table,
		task,
		chooseFile: useFilePicker((file) => {
			setPreview(null);
			readFile(file);
		}),
		readTable,
		closePreview: () => setPreview(null),
	};
}
