import EyeOff from 'lucide-react-native/icons/eye-off';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { JSX } from 'react';
import { Platform } from 'react-native';

import { Labelled, RowCard } from '@/components/ui/group';
import { InfoRow } from '@/components/ui/rows';
import { SwitchRow } from '@/components/ui/switch-row';
import { LOCK_WORDS } from '@/constants/words/lock';
import { SETTINGS_WORDS } from '@/constants/words/settings';
import { useLockPreference, usePreference } from '@/hooks/settings/use-preferences';

const IS_PHONE = Platform.OS !== 'web';

export function PrivacyGroup(): JSX.Element {
	const lock = useLockPreference();
	const [isHidden, setIsHidden] = usePreference('isHiddenInSwitcher');
	return (
		<Labelled label={SETTINGS_WORDS.privacy}>
			<RowCard>
				<InfoRow
					icon={Smartphone}
					title={SETTINGS_WORDS.statement}
					line={SETTINGS_WORDS.removal[IS_PHONE ? 'phone' : 'browser']}
				/>
				{lock.isOffered && (
					<SwitchRow
						icon={LockKeyhole}
						title={LOCK_WORDS.setting}
						line={LOCK_WORDS.settingLine}
						isOn={lock.isOn}
						onChange={lock.change}
					/>
				)}
				{IS_PHONE && (
					<SwitchRow
						icon={EyeOff}
						title={LOCK_WORDS.switcher}
						line={LOCK_WORDS.switcherLine}
						isOn={isHidden}
						onChange={setIsHidden}
					/>
				)}
			</RowCard>
		</Labelled>
	);
}
