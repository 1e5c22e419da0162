import Trash from 'lucide-react-native/icons/trash';
import type { JSX } from 'react';

import { KeyWarning } from '@/components/settings/key-warning';
import { DialogBox } from '@/components/ui/dialog-box';
import { Field } from '@/components/ui/field';
import { OpeningRow } from '@/components/ui/opening-row';
import { ERASE_WORDS } from '@/constants/words/settings';
import { useErase } from '@/hooks/settings/use-erase';

interface EraseDialogProps {
	readonly onClose: () => void;
}

function EraseDialog({ onClose }: EraseDialogProps): JSX.Element {
	const { isLastStep, typed, canProceed, setTyped, proceed } = useErase();

	return (
		<DialogBox
			{...(isLastStep ? ERASE_WORDS.askLast : ERASE_WORDS.askFirst)}
			isVerbDisabled={!canProceed}
			onAgree={proceed}
			onClose={onClose}
		>
			{!isLastStep && <KeyWarning />}
			{isLastStep && (
				<Field
					autoFocus
					variant="secondary"
					label={ERASE_WORDS.field}
					autoCapitalize="characters"
					autoCorrect={false}
					text={typed}
					onEdit={setTyped}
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
