import type { JSX } from 'react';
import { View } from 'react-native';

import { Field } from '@/components/ui/field';
import { PillButton } from '@/components/ui/pill-button';
import { NotSaved } from '@/components/writing/not-saved';
import { LIMITS } from '@/constants/limits';
import { FOCUS_WORDS } from '@/constants/words/focus';
import type { TodaysAnswer } from '@/hooks/focus/use-todays-answer';
import { useSteadyHandler } from '@/hooks/ui/use-steady-handler';
import { useTyped } from '@/hooks/writing/use-text-form';
import { isBlank, toOneLine } from '@/utils/text';

function NoteField({ form, entry, saveNote }: TodaysAnswer): JSX.Element {
	const text = useTyped(form, ({ entryNote }) => entryNote);
	return (
		<Field
			label={FOCUS_WORDS.note}
			placeholder={FOCUS_WORDS.notePrompt}
			text={text}
			limit={LIMITS.entryNote}
			hint={!entry && !isBlank(text) && !form.hasFailed && FOCUS_WORDS.noteWaits}
			onEdit={(typed) => form.edit('entryNote', typed)}
			onSubmitEditing={useSteadyHandler(saveNote)}
			multiline
			blurOnSubmit
			enterKeyHint="done"
			className="font-book"
		/>
	);
}

function SaveNoteButton({ form, entry, saveNote }: TodaysAnswer): JSX.Element | null {
	const isEdited = useTyped(form, ({ entryNote }) => toOneLine(entryNote) !== entry?.note);
	if (!entry || !isEdited) return null;
	return <PillButton label={FOCUS_WORDS.saveNote} onPress={saveNote} className="self-start" />;
}

export function TodaysNote(today: TodaysAnswer): JSX.Element {
	const { form, discardNote } = today;
	return (
		<View className="gap-3">
			<NoteField {...today} />
			{form.hasFailed && <NotSaved onRetry={form.keepNow} onDiscard={discardNote} />}
			<SaveNoteButton {...today} />
		</View>
	);
}
