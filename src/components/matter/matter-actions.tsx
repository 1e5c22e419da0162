import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import Wind from 'lucide-react-native/icons/wind';
import type { JSX } from 'react';

import type { MatterProps } from '@/components/matter/routed-matter';
import { Labelled, RowCard } from '@/components/ui/group';
import { ActionRow } from '@/components/ui/rows';
import { ACTION_WORDS } from '@/constants/words/matters';
import { type MatterAction, useMatterActions } from '@/hooks/matter/use-matter-actions';

const ICONS: Readonly<Record<MatterAction, LucideIcon>> = {
	focus: CircleDot,
	unfocus: Circle,
	complete: CircleCheck,
	end: Wind,
	reopen: RotateCcw,
	archive: Archive,
	restore: ArchiveRestore,
	delete: Trash,
};

interface MatterActionsProps extends MatterProps {
	readonly isInFocus: boolean;
}

export function MatterActions({ matter, isInFocus }: MatterActionsProps): JSX.Element {
	const { offered, perform } = useMatterActions(matter, isInFocus);
	return (
		<Labelled label={ACTION_WORDS.title}>
			<RowCard>
				{offered.map((action) => {
					const words = ACTION_WORDS[action];
					return (
						<ActionRow
							key={action}
							icon={ICONS[action]}
							title={words.name}
							line={'line' in words ? words.line : undefined}
							isDanger={action === 'delete'}
							onPress={() => perform(action)}
						/>
					);
				})}
			</RowCard>
		</Labelled>
	);
}
