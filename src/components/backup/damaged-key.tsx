import KeyRound from 'lucide-react-native/icons/key-round';
import type { JSX } from 'react';

import { FlowPage } from '@/components/layout/flow-page';
import { PillButton } from '@/components/ui/pill-button';
import { QuietNotice } from '@/components/ui/quiet-notice';
import { KEY_WORDS } from '@/constants/words/backup';

interface DamagedKeyProps {
	readonly onMakeNew: () => void;
	readonly onTypeKept: () => void;
	readonly onBack: () => void;
}

export function DamagedKey({ onMakeNew, onTypeKept, onBack }: DamagedKeyProps): JSX.Element {
	return (
		<FlowPage onBack={onBack}>
			<QuietNotice
				isAnnounced
				level={1}
				icon={KeyRound}
				title={KEY_WORDS.damaged}
				line={KEY_WORDS.damagedLine}
			>
				<PillButton label={KEY_WORDS.makeNew} onPress={onMakeNew} />
				<PillButton variant="ghost" label={KEY_WORDS.typeKept} onPress={onTypeKept} />
			</QuietNotice>
		</FlowPage>
	);
}
