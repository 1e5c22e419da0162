import { type JSX, useState } from 'react';
import { View } from 'react-native';

import { ShownKey } from '@/components/backup/shown-key';
import { AppText } from '@/components/ui/app-text';
import { PillButton } from '@/components/ui/pill-button';
import { KEY_WORDS } from '@/constants/words/backup';
import { ERASE_WORDS } from '@/constants/words/settings';
import { selectRecoveryKey } from '@/state/backup-slice';
import { useAppSelector } from '@/state/store';

/** Shows the key in place, so that the person can keep it and go on. */
export function KeyWarning(): JSX.Element | null {
	const recoveryKey = useAppSelector(selectRecoveryKey);
	const [isShown, setIsShown] = useState(false);
	if (!recoveryKey) return null;

	return (
		<View className="gap-3">
			<AppText>{ERASE_WORDS.keyWarning}</AppText>
			{isShown ? (
				<View className="rounded-2xl bg-background py-4">
					<ShownKey recoveryKey={recoveryKey} />
				</View>
			) : (
				<PillButton
					variant="tertiary"
					label={KEY_WORDS.show}
					onPress={() => setIsShown(true)}
				/>
			)}
		</View>
	);
}
