import { Platform } from 'react-native';

const DEFAULTS = {
	hasPasscode: true,
	hasWorkingSensor: true,
	/** What the person does at the prompt. */
	respond: async () => ({ success: true }),
	prompts: 0,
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
	async authenticateAsync({ disableDeviceFallback }) {
		if (!mockDevice.hasPasscode)
			return {
				success: false,
				error: mockDevice.os === 'ios' ? 'passcode_not_set' : 'not_enrolled',
			};
		if (!mockDevice.hasWorkingSensor && disableDeviceFallback)
			return { success: false, error: 'not_available' };
		mockDevice.prompts++;
		return mockDevice.respond();
	},
}));

// Switcher protection exists on iOS only. On Android, one flag does both jobs.
jest.mock('expo-screen-capture', () => {
	const protect = (isOn) => async () => {
		if (mockDevice.os !== 'ios') throw new Error('Unavailable');
		mockDevice.isHiddenInSwitcher = isOn;
	};
	const prevent = (isOn) => async () => {
		mockDevice.areScreenshotsBlocked = isOn;
		if (mockDevice.os === 'android') mockDevice.isHiddenInSwitcher = isOn;
	};
	return {
		enableAppSwitcherProtectionAsync: protect(true),
		disableAppSwitcherProtectionAsync: protect(false),
		preventScreenCaptureAsync: prevent(true),
		allowScreenCaptureAsync: prevent(false),
	};
});
