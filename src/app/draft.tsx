import type { JSX } from 'react';

import { DraftEditor } from '@/components/draft/draft-editor';
import { MissingPage } from '@/components/shell/missing-page';
import { useRoutedRow } from '@/hooks/shell/use-routed-row';
import { useLanguage } from '@/hooks/ui/use-language';
import { findDraft } from '@/rules/commands/drafts';

export default function DraftRoute(): JSX.Element {
	useLanguage();
	const draft = useRoutedRow((state, id) => findDraft(state.journal, id));
	return draft ? <DraftEditor key={draft.id} draft={draft} /> : <MissingPage />;
}
