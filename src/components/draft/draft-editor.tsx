import Trash from 'lucide-react-native/icons/trash';
import type { JSX } from 'react';

import { Page, PageBody } from '@/components/layout/page';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { PillButton } from '@/components/ui/pill-button';
import { EditorBar } from '@/components/writing/editor-bar';
import { LeaveGuard } from '@/components/writing/leave-guard';
import { NotSaved } from '@/components/writing/not-saved';
import { WritingFields } from '@/components/writing/writing-fields';
import { DRAFT_WORDS } from '@/constants/words/drafts';
import { useDraftEditor } from '@/hooks/draft/use-draft-editor';
import type { Draft } from '@/types/journal';

interface DraftEditorProps {
	readonly draft: Draft;
}

export function DraftEditor({ draft }: DraftEditorProps): JSX.Element {
	const editor = useDraftEditor(draft);
	const { form, fieldError, offeredTitle, retry } = editor;

	const footer = (
		<>
			{retry && <NotSaved onRetry={retry} onDiscard={editor.discardAndLeave} />}
			<PillButton label={DRAFT_WORDS.promote} onPress={editor.promote} />
		</>
	);

	return (
		<Page>
			<LeaveGuard {...editor} />
			<EditorBar title={DRAFT_WORDS.editorTitle}>
				<IconButton icon={Trash} label={DRAFT_WORDS.delete} onPress={editor.remove} />
			</EditorBar>
			<PageBody className="gap-2 pt-2" footer={footer}>
				<WritingFields
					isDraft
					form={form}
					fieldError={fieldError}
					offeredTitle={offeredTitle}
				/>
				{!retry && (
					<AppText kind="caption" className="mt-auto px-1 pt-4">
						{DRAFT_WORDS.autosaves}
					</AppText>
				)}
			</PageBody>
		</Page>
	);
}
