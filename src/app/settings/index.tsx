import Constants from 'expo-constants';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Scale from 'lucide-react-native/icons/scale';
import type { JSX } from 'react';

import { BackupRow } from '@/components/backup/backup-row';
import { RecoveryKeyRow } from '@/components/backup/recovery-key-row';
import { RestoreRow } from '@/components/backup/restore-row';
import { ReadableCopyRow } from '@/components/copy/readable-copy-row';
import { InViewFirst } from '@/components/layout/in-view-first';
import { Page, PageBody, TopBar } from '@/components/layout/page';
import { PageTitle } from '@/components/layout/page-title';
import { ListImportRow } from '@/components/list-import/list-import-row';
import { AppearanceGroup } from '@/components/settings/appearance-group';
import { BrowserStorage } from '@/components/settings/browser-storage';
import { EraseRow } from '@/components/settings/erase-row';
import { LanguageRow } from '@/components/settings/language-row';
import { PrivacyGroup } from '@/components/settings/privacy-group';
import { Labelled, RowCard } from '@/components/ui/group';
import { InfoRow, LinkRow } from '@/components/ui/rows';
import { SETTINGS_WORDS } from '@/constants/words/settings';
import { useLanguage } from '@/hooks/ui/use-language';
import { useAppSelector } from '@/state/store';

export default function SettingsRoute(): JSX.Element {
	useLanguage();
	const hasStoredKey = useAppSelector((state) => state.backup.recoveryKey !== null);
	return (
		<Page>
			<TopBar />
			<PageBody>
				<PageTitle kind="page" title={SETTINGS_WORDS.title} />
				<PrivacyGroup />
				<BrowserStorage />
				<InViewFirst atATime={2}>
					<Labelled label={SETTINGS_WORDS.journal}>
						<RowCard>
							<BackupRow />
							<RestoreRow />
							{hasStoredKey && <RecoveryKeyRow />}
							<ListImportRow />
							<ReadableCopyRow />
						</RowCard>
					</Labelled>
					<AppearanceGroup />
					<RowCard>
						<LanguageRow />
					</RowCard>
					<Labelled label={SETTINGS_WORDS.about}>
						<RowCard>
							<InfoRow
								icon={Info}
								title={SETTINGS_WORDS.appName}
								line={SETTINGS_WORDS.version(Constants.expoConfig?.version ?? '')}
							/>
							<LinkRow
								icon={Scale}
								title={SETTINGS_WORDS.licences}
								onPress={() => router.navigate('/settings/licences')}
							/>
						</RowCard>
					</Labelled>
					<RowCard>
						<EraseRow />
					</RowCard>
				</InViewFirst>
			</PageBody>
		</Page>
	);
}
