type Appearance = 'system' | 'light' | 'dark';

export interface Preferences {
	readonly appearance: Appearance;
	readonly isLockOn: boolean;
	readonly isHiddenInSwitcher: boolean;
}
