import Trash from 'lucide-react-native/icons/trash';
import type { JSX } from 'react';

import { KeyWarning } from '@/components/settings/key-warning';
import { DialogBox } from '@/components/ui/dialog-box';
import { OpeningRow } from '@/components/ui/opening-row';
import { LATIN_KEYBOARD, UnstoredField } from '@/components/ui/unstored-field';
import { ERASE_WORDS } from '@/constants/words/settings';
import { useErase } from '@/hooks/settings/use-erase';

interface EraseDialogProps {
	readonly onClose: () => void;
}

function EraseDialog({ onClose }: EraseDialogProps): JSX.Element {
	const { isLastStep, edits, canProceed, progress, edit, proceed } = useErase();

	return (
		<DialogBox
			{...(isLastStep ? ERASE_WORDS.askLast : ERASE_WORDS.askFirst)}
			isVerbDisabled={!canProceed}
			progress={progress}
			onAgree={proceed}
			onClose={onClose}
		>
			{!isLastStep && <KeyWarning />}
			{isLastStep && (
				<UnstoredField
					autoFocus
					variant="secondary"
					label={ERASE_WORDS.field}
					keyboardType={LATIN_KEYBOARD}
					autoCapitalize="characters"
					autoCorrect={false}
					edits={edits}
					onEdit={edit}
					onSubmitEditing={proceed}
				/>
			)}
		</DialogBox>
	);
}

export function EraseRow(): JSX.Element {
	return (
		<OpeningRow isDanger icon={Trash} title={ERASE_WORDS.action} trailing={null}>
			{(close) => <EraseDialog onClose={close} />}
		</OpeningRow>
	);
}
