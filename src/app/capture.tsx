import X from 'lucide-react-native/icons/x';
import type { JSX } from 'react';
import { Platform } from 'react-native';

import { Page, PageBody, TopBar } from '@/components/layout/page';
import { Heading } from '@/components/ui/app-text';
import { Field } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { PillButton } from '@/components/ui/pill-button';
import { NotSaved } from '@/components/writing/not-saved';
import { LIMITS } from '@/constants/limits';
import { COMMON_WORDS } from '@/constants/words/common';
import { DRAFT_WORDS } from '@/constants/words/drafts';
import { FIELD_NAMES, FIELD_PROMPTS, WRITING_WORDS } from '@/constants/words/writing';
import { useCapture } from '@/hooks/draft/use-capture';

/** iOS opens a modal below the status bar. */
const INSETS = Platform.select({ ios: { top: 0 } });

export default function CaptureRoute(): JSX.Element {
	const form = useCapture();
	const { typed, writing } = form;
	const isSpilling = writing.title !== typed.title;

	const footer = (
		<>
			<NotSaved form={form} />
			<PillButton label={DRAFT_WORDS.keep} onPress={form.keep} />
		</>
	);

	return (
		<Page insets={INSETS}>
			<TopBar
				leading={
					<Heading level={1} kind="label" className="flex-1 pl-4">
						{COMMON_WORDS.capture}
					</Heading>
				}
			>
				<IconButton icon={X} label={COMMON_WORDS.close} onPress={form.keep} />
			</TopBar>
			<PageBody className="gap-2 pt-2" footer={footer}>
				<Field
					isBare
					autoFocus
					multiline
					label={FIELD_NAMES.title}
					placeholder={FIELD_PROMPTS.title}
					text={typed.title}

					limit={isSpilling ? undefined : LIMITS.title}
					hint={isSpilling && WRITING_WORDS.titleSpills}
					onEdit={(text) => form.edit('title', text)}
					className="max-h-72 font-book text-xl leading-[2rem]"
				/>
				<Field
					isBare
					multiline
					label={FIELD_NAMES.note}
					placeholder={FIELD_PROMPTS.note}
					text={typed.note}
					counted={writing.note}
					limit={LIMITS.note}
					consequence={WRITING_WORDS.restUnsaved}
					onEdit={(text) => form.edit('note', text)}
					className="min-h-32 font-book leading-[1.75rem]"
				/>
			</PageBody>
		</Page>
	);
}
