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
import { View } from 'react-native';

import { ActionTile } from '@/components/matter/action-tile';
import { ActionRow } from '@/components/ui/rows';
import { ACTION_WORDS } from '@/constants/words/actions';
import type { MatterAction, MatterActions } from '@/hooks/matter/use-matter-actions';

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

export function ActionBar({ offered, perform }: MatterActions): JSX.Element {
	return (
		<View role="group" aria-label={ACTION_WORDS.title} className="flex-row flex-wrap gap-y-2">
			{offered.map((action) => (
				<ActionTile
					key={action}
					{...ACTION_WORDS[action]}
					icon={ICONS[action]}
					onPress={() => perform(action)}
				/>
			))}
		</View>
	);
}

export function DeleteRow({ perform }: MatterActions): JSX.Element {
	return (
		<ActionRow
			isDanger
			icon={ICONS.delete}
			title={ACTION_WORDS.delete.name}
			onPress={() => perform('delete')}
		/>
	);
}
