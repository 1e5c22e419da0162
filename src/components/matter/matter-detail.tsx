import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { JSX } from 'react';
import { View } from 'react-native';

import { ReadableCopyRow } from '@/components/backup/readable-copy-row';
import { RecentHistory } from '@/components/history/recent-history';
import { Page, PageBody, TopBar } from '@/components/layout/page';
import { RecentLog } from '@/components/log/recent-log';
import { MatterActions } from '@/components/matter/matter-actions';
import type { MatterProps } from '@/components/matter/routed-matter';
import { StatusMarks } from '@/components/matter/status-marks';
import { AppText, Heading } from '@/components/ui/app-text';
import { Labelled, RowCard } from '@/components/ui/group';
import { IconButton } from '@/components/ui/icon-button';
import { MATTER_WORDS } from '@/constants/words/matters';
import { FIELD_NAMES } from '@/constants/words/writing';
import { selectDateFormats, selectIsInFocus } from '@/state/selectors';
import { useAppSelector } from '@/state/store';

function titleKind({ length }: string): 'detail' | 'sheet' | 'modest' {
	if (length > 70) return 'modest';
	return length > 36 ? 'sheet' : 'detail';
}

export function MatterDetail({ matter }: MatterProps): JSX.Element {
	const dates = useAppSelector(selectDateFormats);
	const isInFocus = useAppSelector((state) => selectIsInFocus(state, matter.id));

	return (
		<Page>
			<TopBar>
				<IconButton
					icon={Pencil}
					label={MATTER_WORDS.edit}
					onPress={() => router.navigate(`/matter/edit?id=${matter.id}`)}
				/>
			</TopBar>
			<PageBody>
				<View className="gap-3 px-1">
					<Heading level={1} kind={titleKind(matter.title)}>
						{matter.title}
					</Heading>
					<StatusMarks status={matter.status} isInFocus={isInFocus} />
					<AppText kind="secondary">
						{MATTER_WORDS.created(dates.dayOf(matter.createdAt))} ·{' '}
						{MATTER_WORDS.lastChanged(dates.dayOf(matter.updatedAt))}
					</AppText>
				</View>
				{matter.note ? (
					<AppText selectable kind="book" className="px-1">
						{matter.note}
					</AppText>
				) : null}
				{matter.firstStep ? (
					<Labelled label={FIELD_NAMES.firstStep}>
						<AppText selectable kind="book" className="px-1">
							{matter.firstStep}
						</AppText>
					</Labelled>
				) : null}
				<MatterActions matter={matter} isInFocus={isInFocus} />
				<RecentLog matterId={matter.id} />
				<RecentHistory matterId={matter.id} />
				<RowCard>
					<ReadableCopyRow matter={matter} />
				</RowCard>
			</PageBody>
		</Page>
	);
}
