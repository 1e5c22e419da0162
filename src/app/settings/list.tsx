import type { JSX } from 'react';

import { ColumnsPage } from '@/components/list/columns-page';
import { ListFilePage } from '@/components/list/list-file-page';
import { ListPreviewPage } from '@/components/list/list-preview-page';
import { useListReading } from '@/hooks/list/use-list-reading';
import { useLanguage } from '@/hooks/ui/use-language';

export default function ListRoute(): JSX.Element {
	useLanguage();
	const { preview, table, task, chooseFile, readTable, closePreview } = useListReading();

	if (preview && (table || preview.items.length > 0))
		return <ListPreviewPage {...preview} onChangeColumns={table ? closePreview : undefined} />;
	if (table) return <ColumnsPage table={table} task={task} onSubmit={readTable} />;
	return <ListFilePage task={task} leftOut={preview?.leftOut} onChoose={chooseFile} />;
}
