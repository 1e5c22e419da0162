import Trash from 'lucide-react-native/icons/trash';
import { type JSX, useEffect } from 'react';

import { RestoreRow } from '@/components/backup/restore-row';
import { DamagedPart } from '@/components/damage/damaged-part';
import { SaveStoredRow } from '@/components/damage/save-stored-row';
import { Page, PageBody, TopBar } from '@/components/layout/page';
import { PageTitle } from '@/components/layout/page-title';
import { Labelled, RowCard } from '@/components/ui/group';
import { ActionRow, InfoRow } from '@/components/ui/rows';
import { DAMAGE_WORDS } from '@/constants/words/damage';
import { useGivingUp } from '@/hooks/damage/use-giving-up';
import { readAll } from '@/state/reads';
import { useAppDispatch, useAppSelector } from '@/state/store';
import { succeeds } from '@/utils/async';

export function DamagePage(): JSX.Element {
	const dispatch = useAppDispatch();
	const { values, awaitedMatterIds } = useAppSelector((state) => state.damage);
	const giveUp = useGivingUp();

	// Damage to History is known only once it is read, and this page lists all there is.
	useEffect(() => void succeeds(dispatch(readAll())), [dispatch]);

	return (
		<Page>
			<TopBar />
			<PageBody>
				<PageTitle title={DAMAGE_WORDS.title} line={DAMAGE_WORDS.line} />
				<Labelled label={DAMAGE_WORDS.affected}>
					<RowCard>
						{values.map((value) => (
							<DamagedPart key={value.name} value={value} />
						))}
						{awaitedMatterIds.length > 0 && (
							<InfoRow
								title={DAMAGE_WORDS.waiting(awaitedMatterIds.length)}
								line={DAMAGE_WORDS.waitingLine}
							/>
						)}
					</RowCard>
				</Labelled>
				<Labelled label={DAMAGE_WORDS.waysOut}>
					<RowCard>
						<RestoreRow line={DAMAGE_WORDS.restoreLine} />
						<SaveStoredRow />
						<ActionRow
							isDanger
							icon={Trash}
							title={DAMAGE_WORDS.giveUp}
							line={DAMAGE_WORDS.giveUpLine}
							onPress={giveUp}
						/>
					</RowCard>
				</Labelled>
			</PageBody>
		</Page>
	);
}
