import type { JSX } from 'react';
import { View } from 'react-native';

import { Page, PageBody } from '@/components/layout/page';
import type { MatterProps } from '@/components/matter/routed-matter';
import { AppText } from '@/components/ui/app-text';
import { Message } from '@/components/ui/message';
import { PillButton } from '@/components/ui/pill-button';
import { EditorBar } from '@/components/writing/editor-bar';
import { LeaveGuard } from '@/components/writing/leave-guard';
import { WritingFields } from '@/components/writing/writing-fields';
import { COMMON_WORDS } from '@/constants/words/common';
import { MATTER_WORDS } from '@/constants/words/matters';
import { stepName, WRITING_WORDS } from '@/constants/words/writing';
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
			<EditorBar title={MATTER_WORDS.editorTitle} />
			<PageBody className="gap-2 pt-2" footer={footer}>
				{editor.isResumed && <Message text={MATTER_WORDS.resumedLine} className="px-1" />}
				<WritingFields
					form={editor.form}
					fieldError={editor.fieldError}
					stepLabel={stepName(matter)}
				/>
				<AppText kind="caption" className="mt-auto px-1 pt-4">
					{MATTER_WORDS.editorLine}
				</AppText>
			</PageBody>
		</Page>
	);
}
