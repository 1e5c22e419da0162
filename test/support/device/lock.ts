import { Platform } from 'react-native';

const DEFAULTS = {
	hasPasscode: true,
	hasWorkingSensor: true,
	/** What the person does at the prompt. */
	respond: async () => ({ success: true }),
	prompts: 0,
	/** Ends the prompt that Android's module believes to be open. */
	endPrompt: null,
	isHiddenInSwitcher: false,
	areScreenshotsBlocked: false,
};

const mockDevice = { os: Platform.OS };

export const device = mockDevice;

beforeEach(() => {
	Object.assign(mockDevice, DEFAULTS);
});

// Follows LocalAuthenticationModule.kt and .swift, which resolve with an error instead of throwing.
jest.mock('expo-local-authentication', () => ({
	SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_STRONG: 3 },
	async getEnrolledLevelAsync() {
		if (!mockDevice.hasPasscode) return 0;
		return mockDevice.hasWorkingSensor ? 3 : 1;
	},
	async authenticateAsync({ disableDeviceFallback, promptMessage }) {
		if (!mockDevice.hasPasscode)
			return {
				success: false,
				error: mockDevice.os === 'ios' ? 'passcode_not_set' : 'not_enrolled',
			};
		if (!mockDevice.hasWorkingSensor && disableDeviceFallback)
			return { success: false, error: 'not_available' };
		if (mockDevice.os === 'android' && mockDevice.endPrompt)
			return { success: false, error: 'app_cancel' };
		mockDevice.prompts++;
		mockDevice.lastPrompt = promptMessage;
		return new Promise((resolve) => {
			const end = (result) => {
				if (mockDevice.endPrompt === end) mockDevice.endPrompt = null;
				resolve(result);
			};
			mockDevice.endPrompt = end;
			mockDevice.respond().then(end);
		});
	},
	async cancelAuthenticate() {
		if (mockDevice.os !== 'android') throw new Error('Unavailable');
		mockDevice.endPrompt?.({ success: false, error: 'user_cancel' });
	},
}));

// expo-screen-capture's own JavaScript runs, with its set of active keys, over this native module.
// Switcher protection exists on iOS only. On Android, one flag does both jobs.
jest.mock('../../../node_modules/expo-screen-capture/build/ExpoScreenCapture', () => {
	const protect = (isOn) => async () => {
		if (mockDevice.os !== 'ios') throw new Error('Unavailable');
		mockDevice.isHiddenInSwitcher = isOn;
	};
	const prevent = (isOn) => async () => {
		mockDevice.areScreenshotsBlocked = isOn;
		if (mockDevice.os === 'android') mockDevice.isHiddenInSwitcher = isOn;
	};
	return {
		enableAppSwitcherProtection: protect(true),
		disableAppSwitcherProtection: protect(false),
		preventScreenCapture: prevent(true),
		allowScreenCapture: prevent(false),
	};
});
