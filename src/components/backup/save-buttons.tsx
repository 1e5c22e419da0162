import type { JSX } from 'react';

import { PillButton } from '@/components/ui/pill-button';
import { FILE_WORDS } from '@/constants/words/backup';
import { CAN_SAVE_TO_FOLDER } from '@/services/files';
import type { Destination } from '@/types/files';

interface SaveButtonsProps {
	readonly label: string;
	readonly onSave: (destination: Destination) => void;
}

export function SaveButtons({ label, onSave }: SaveButtonsProps): JSX.Element {
	return (
		<>
			<PillButton label={label} onPress={() => onSave('share')} />
			{CAN_SAVE_TO_FOLDER && (
				<PillButton
					variant="tertiary"
					label={FILE_WORDS.toFolder}
					onPress={() => onSave('folder')}
				/>
			)}
		</>
	);
}
