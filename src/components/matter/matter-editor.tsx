import type { JSX } from 'react';
import { View } from 'react-native';

import { Page, PageBody, PageTitle, TopBar } from '@/components/layout/page';
import type { MatterProps } from '@/components/matter/routed-matter';
import { Message } from '@/components/ui/message';
import { PillButton } from '@/components/ui/pill-button';
import { LeaveGuard } from '@/components/writing/leave-guard';
import { WritingFields } from '@/components/writing/writing-fields';
import { COMMON_WORDS } from '@/constants/words/common';
import { MATTER_WORDS } from '@/constants/words/matters';
import { WRITING_WORDS } from '@/constants/words/writing';
import { useMatterEditor } from '@/hooks/matter/use-matter-editor';

export function MatterEditor({ matter }: MatterProps): JSX.Element {
	const editor = useMatterEditor(matter);

	const footer = (
		<>
			{editor.hasFailed && (
				<Message isProblem text={WRITING_WORDS.notSaved} className="px-1 font-medium" />
			)}
			<View className="flex-row flex-wrap gap-2">
				<PillButton
					variant="tertiary"
					label={COMMON_WORDS.cancel}
					onPress={editor.cancel}
				/>
				<PillButton label={MATTER_WORDS.save} onPress={editor.save} className="grow" />
			</View>
		</>
	);

	return (
		<Page>
			<LeaveGuard {...editor} />
			<TopBar />
			<PageBody footer={footer}>
				<PageTitle
					title={MATTER_WORDS.editorTitle}
					line={editor.isResumed ? MATTER_WORDS.resumedLine : MATTER_WORDS.editorLine}
				/>
				<WritingFields form={editor.form} fieldError={editor.fieldError} />
			</PageBody>
		</Page>
	);
}
