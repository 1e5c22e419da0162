import { setStringAsync } from 'expo-clipboard';
import { type JSX, useState } from 'react';
import { Platform, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Message } from '@/components/ui/message';
import { PillButton } from '@/components/ui/pill-button';
import { KEY_WORDS } from '@/constants/words/backup';
import { groupRecoveryKey } from '@/services/recovery-key';

interface ShownKeyProps {
	readonly recoveryKey: string;
}

export function ShownKey({ recoveryKey }: ShownKeyProps): JSX.Element {
	const [isCopied, setIsCopied] = useState<boolean | null>(null);
	const grouped = groupRecoveryKey(recoveryKey);
	const twoLines = grouped.replace(/^(.{19}) /, '$1\n');

	async function handleCopy(): Promise<void> {
		const copying = setStringAsync(grouped, { android: { isSensitive: true } });
		setIsCopied(await copying.catch(() => false));
	}

	return (
		<View className="items-center gap-3">
			<AppText
				// Android's own Copy wouldn't mark the key as sensitive.
				selectable={Platform.OS !== 'android' || isCopied === false}
				kind="lead"
				className="text-center leading-[2rem] tracking-[1px] max-[359px]:text-base"
			>
				{twoLines}
			</AppText>
			<PillButton variant="tertiary" label={KEY_WORDS.copy} onPress={handleCopy} />
			{isCopied !== null && (
				<Message
					isProblem={!isCopied}
					text={isCopied ? KEY_WORDS.copied : KEY_WORDS.copyFailed}
				/>
			)}
		</View>
	);
}
