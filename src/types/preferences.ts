import type { Language } from '@/constants/languages';

type Appearance = 'system' | 'light' | 'dark';

export interface Preferences {
	readonly appearance: Appearance;
	readonly language: Language | 'system';
	readonly isLockOn: boolean;
	readonly isHiddenInSwitcher: boolean;
}
