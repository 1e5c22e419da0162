import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Clock from 'lucide-react-native/icons/clock';
import Layers from 'lucide-react-native/icons/layers';
import PenLine from 'lucide-react-native/icons/pen-line';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ComponentProps, JSX } from 'react';

import { Labelled, RowCard } from '@/components/ui/group';
import { InfoRow } from '@/components/ui/rows';
import { PREVIEW_WORDS } from '@/constants/words/restore';
import type { RestorePreview } from '@/services/journal-store';

type Row = ComponentProps<typeof InfoRow>;

const TABLES = [
	['matters', Layers],
	['drafts', PenLine],
	['entries', CalendarDays],
	['events', Clock],
] as const;

function tallyRows({ tallies }: RestorePreview, effect: 'added' | 'updated'): Row[] {
	return TABLES.filter(([table]) => tallies[table][effect] > 0).map(([table, icon]) => ({
		icon,
		title: PREVIEW_WORDS.rows[table](tallies[table][effect]),
	}));
}

function updateRows(preview: RestorePreview): Row[] {
	const { isFocusChanged, promotedDrafts, undoneDays } = preview;
	return [
		...tallyRows(preview, 'updated'),
		isFocusChanged && { icon: CircleDot, title: PREVIEW_WORDS.focus },
		promotedDrafts > 0 && {
			icon: PenLine,
			title: PREVIEW_WORDS.promoted(promotedDrafts),
			line: PREVIEW_WORDS.promotedLine(promotedDrafts),
		},
		undoneDays > 0 && {
			icon: Undo2,
			title: PREVIEW_WORDS.undone(undoneDays),
			line: PREVIEW_WORDS.undoneLine(undoneDays),
		},
	].filter((row) => row !== false);
}

interface ChangeGroupProps {
	readonly label: string;
	readonly rows: readonly Row[];
}

function ChangeGroup({ label, rows }: ChangeGroupProps): JSX.Element | null {
	if (rows.length === 0) return null;
	return (
		<Labelled label={label}>
			<RowCard>
				{rows.map((row) => (
					<InfoRow key={row.title} {...row} />
				))}
			</RowCard>
		</Labelled>
	);
}

interface RestoreChangesProps {
	readonly preview: RestorePreview;
}

export function RestoreChanges({ preview }: RestoreChangesProps): JSX.Element {
	return (
		<>
			<ChangeGroup label={PREVIEW_WORDS.added} rows={tallyRows(preview, 'added')} />
			<ChangeGroup label={PREVIEW_WORDS.updated} rows={updateRows(preview)} />
		</>
	);
}
