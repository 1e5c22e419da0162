import type { JSX } from 'react';

import { ColumnsPage } from '@/components/list-import/columns-page';
import { ListFilePage } from '@/components/list-import/list-file-page';
import { ListPreviewPage } from '@/components/list-import/list-preview-page';
import { useListReading } from '@/hooks/list-import/use-list-reading';
import { useLanguage } from '@/hooks/ui/use-language';

export default function ListRoute(): JSX.Element {
	useLanguage();
	const { preview, table, task, chooseFile, readTable, closePreview } = useListReading();

	if (preview && (table || preview.items.length > 0))
		return <ListPreviewPage {...preview} onChangeColumns={table ? closePreview : undefined} />;
	if (table) return <ColumnsPage table={table} task={task} onSubmit={readTable} />;
	return <ListFilePage task={task} leftOut={preview?.leftOut} onChoose={chooseFile} />;
}
