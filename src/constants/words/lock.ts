export const LOCK_WORDS = {
	setting: 'Lock Setdown',
	settingLine: "Open it with your phone's face, fingerprint or passcode.",
	switcher: 'Hide in the app switcher',
	switcherLine: 'On Android this also blocks screenshots.',
	switcherFailed: "Couldn't change how Setdown shows in the app switcher.",
	title: 'Setdown is locked',
	line: 'Everything is as you left it.',
	unlock: 'Unlock',
	prompt: 'Unlock Setdown',
	unconfirmed: "Your phone didn't confirm that it's you.",
} as const;
