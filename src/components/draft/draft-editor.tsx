import Trash from 'lucide-react-native/icons/trash';
import type { JSX } from 'react';

import { Page, PageBody, PageTitle, TopBar } from '@/components/layout/page';
import { RowCard } from '@/components/ui/group';
import { PillButton } from '@/components/ui/pill-button';
import { ActionRow } from '@/components/ui/rows';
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
			<TopBar />
			<PageBody footer={footer}>
				<PageTitle
					title={DRAFT_WORDS.editorTitle}
					line={retry ? DRAFT_WORDS.notKept : DRAFT_WORDS.autosaves}
				/>
				<WritingFields
					isDraft
					form={form}
					fieldError={fieldError}
					offeredTitle={offeredTitle}
				/>
				<RowCard>
					<ActionRow
						isDanger
						icon={Trash}
						title={DRAFT_WORDS.delete}
						onPress={editor.remove}
					/>
				</RowCard>
			</PageBody>
		</Page>
	);
}
