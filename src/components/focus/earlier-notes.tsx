import { Surface } from 'heroui-native/surface';
import type { JSX } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { AppText } from '@/components/ui/app-text';
import { Labelled } from '@/components/ui/group';
import { PillButton } from '@/components/ui/pill-button';
import { COMMON_WORDS } from '@/constants/words/common';
import { DRAFT_WORDS } from '@/constants/words/drafts';
import { FOCUS_WORDS } from '@/constants/words/focus';
import { useEarlierNote } from '@/hooks/focus/use-earlier-note';
import { earlierNotes } from '@/rules/views/earlier-notes';
import { selectDateFormats, selectMatter } from '@/state/selectors';
import { useAppSelector } from '@/state/store';
import type { UnsavedText } from '@/types/unsaved-text';

interface EarlierNoteCardProps {
	readonly note: UnsavedText;
}

function EarlierNoteCard({ note }: EarlierNoteCardProps): JSX.Element {
	const dates = useAppSelector(selectDateFormats);
	const matter = useAppSelector((state) => selectMatter(state, note.ownerId));
	const isInFocus = useAppSelector((state) => state.journal.focusMatterId === note.ownerId);
	const { keepAsDraft, discard } = useEarlierNote(note);

	return (
		<Labelled label={FOCUS_WORDS.earlierNote.title}>
			<Surface className="gap-3 p-4">
				<View>
					<AppText className="font-medium text-sm">
						{note.day ? dates.day(note.day, 'full') : dates.dayOf(note.updatedAt)}
					</AppText>
					{matter && !isInFocus && <AppText kind="secondary">{matter.title}</AppText>}
				</View>
				<AppText selectable kind="bookRow">
					{note.text}
				</AppText>
				<View className="flex-row flex-wrap gap-2">
					<PillButton variant="tertiary" label={DRAFT_WORDS.keep} onPress={keepAsDraft} />
					<PillButton variant="ghost" label={COMMON_WORDS.discard} onPress={discard} />
				</View>
			</Surface>
		</Labelled>
	);
}

export function EarlierNotes(): JSX.Element[] {
	const notes = useAppSelector(
		({ journal, clock }) => earlierNotes(journal, clock.today),
		shallowEqual,
	);
	return notes.map((note) => <EarlierNoteCard key={note.id} note={note} />);
}
