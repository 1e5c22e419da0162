import { setStringAsync } from 'expo-clipboard';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ComponentProps, type JSX, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Field } from '@/components/ui/field';
import { Message } from '@/components/ui/message';
import { OpeningRow } from '@/components/ui/opening-row';
import { PillButton } from '@/components/ui/pill-button';
import { Sheet } from '@/components/ui/sheet';
import { KEY_WORDS } from '@/constants/words/backup';
import { groupRecoveryKey } from '@/services/recovery-key';

interface RecoveryKeyProps {
	readonly recoveryKey: string;
}

export function ShownKey({ recoveryKey }: RecoveryKeyProps): JSX.Element {
	const [isCopied, setIsCopied] = useState<boolean | null>(null);
	const grouped = groupRecoveryKey(recoveryKey);
	const twoLines = grouped.replace(/^(.{19}) /, '$1\n');

	return (
		<>
			<AppText className="text-muted">{KEY_WORDS.explanation}</AppText>
			<View className="items-center gap-3 rounded-3xl bg-background p-5">
				<AppText
					selectable
					kind="lead"
					className="text-center leading-[2rem] tracking-[1px]"
				>
					{twoLines}
				</AppText>
				<PillButton
					variant="tertiary"
					label={KEY_WORDS.copy}
					onPress={() =>
						setStringAsync(grouped).then(setIsCopied, () => setIsCopied(false))
					}
				/>
				{isCopied !== null && (
					<Message
						isProblem={!isCopied}
						text={isCopied ? KEY_WORDS.copied : KEY_WORDS.copyFailed}
					/>
				)}
			</View>
		</>
	);
}

export function KeyField(props: Omit<ComponentProps<typeof Field>, 'label'>): JSX.Element {
	return (
		<Field
			autoFocus
			multiline
			blurOnSubmit
			variant="secondary"
			label={KEY_WORDS.field}
			enterKeyHint="done"
			autoCapitalize="characters"
			autoCorrect={false}
			className="max-h-40 min-h-18 font-medium tracking-[1px]"
			{...props}
		/>
	);
}

export function RecoveryKeyRow({ recoveryKey }: RecoveryKeyProps): JSX.Element {
	return (
		<OpeningRow icon={KeyRound} title={KEY_WORDS.show}>
			{(close) => (
				<Sheet title={KEY_WORDS.title} onClose={close}>
					<ShownKey recoveryKey={recoveryKey} />
				</Sheet>
			)}
		</OpeningRow>
	);
}
