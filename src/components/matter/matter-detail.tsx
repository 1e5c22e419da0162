import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { JSX } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ReadableCopyRow } from '@/components/copy/readable-copy-row';
import { RecentHistory } from '@/components/history/recent-history';
import { InViewFirst } from '@/components/layout/in-view-first';
import { Page, PageBody, TopBar } from '@/components/layout/page';
import { RecentLog } from '@/components/log/recent-log';
import { ActionBar, DeleteRow } from '@/components/matter/matter-actions';
import { MatterHills } from '@/components/matter/matter-colour';
import { MatterEnding } from '@/components/matter/matter-ending';
import type { MatterProps } from '@/components/matter/routed-matter';
import { StatusMarks } from '@/components/matter/status-marks';
import { StepPath } from '@/components/step/step-path';
import { AppText, Heading } from '@/components/ui/app-text';
import { RowCard } from '@/components/ui/group';
import { IconButton } from '@/components/ui/icon-button';
import { MATTER_WORDS } from '@/constants/words/matters';
import { useMatterActions } from '@/hooks/matter/use-matter-actions';
import { selectDateFormats, selectIsInFocus } from '@/state/selectors';
import { useAppSelector } from '@/state/store';
import { separator } from '@/utils/language';
import { unbroken } from '@/utils/text';

function titleKind({ length }: string): 'detail' | 'sheet' | 'modest' {
	if (length > 70) return 'modest';
	return length > 36 ? 'sheet' : 'detail';
}

export function MatterDetail({ matter }: MatterProps): JSX.Element {
	const dates = useAppSelector(selectDateFormats);
	const isInFocus = useAppSelector((state) => selectIsInFocus(state, matter.id));
	const actions = useMatterActions(matter, isInFocus);
	const { top } = useSafeAreaInsets();

	return (
		<Page insets={{ top: 0 }}>
			<View className="pb-5" style={{ paddingTop: top }}>
				<MatterHills matterId={matter.id} className="absolute inset-0 h-auto" />
				<TopBar>
					<IconButton
						icon={Pencil}
						label={MATTER_WORDS.edit}
						onPress={() => router.navigate(`/matter/edit?id=${matter.id}`)}
					/>
				</TopBar>
			</View>
			<PageBody className="pt-5">
				<View className="gap-3 px-1">
					<Heading level={1} kind={titleKind(matter.title)}>
						{matter.title}
					</Heading>
					<StatusMarks status={matter.status} isInFocus={isInFocus} />
					<AppText kind="secondary">
						{MATTER_WORDS.created(unbroken(dates.dayOf(matter.createdAt)))}
						{separator()}
						{MATTER_WORDS.lastChanged(unbroken(dates.dayOf(matter.updatedAt)))}
					</AppText>
				</View>
				{matter.note ? (
					<AppText selectable kind="book" className="px-1">
						{matter.note}
					</AppText>
				) : null}
				<MatterEnding matter={matter} isInFocus={isInFocus} />
				<ActionBar {...actions} />
				<InViewFirst>
					<StepPath matter={matter} />
					<RecentLog matterId={matter.id} />
					<RecentHistory matterId={matter.id} />
					<RowCard>
						<ReadableCopyRow matter={matter} />
						<DeleteRow {...actions} />
					</RowCard>
				</InViewFirst>
			</PageBody>
		</Page>
	);
}
