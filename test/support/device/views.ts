import 'react-native-gesture-handler/jestSetup';

import { AppState } from 'react-native';

jest.mock('react-native-keyboard-controller', () =>
	jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock('react-native-safe-area-context', () => ({
	...jest.requireActual('react-native-safe-area-context/jest/mock').default,
	SafeAreaListener: ({ children }) => children,
}));

jest.mock('uniwind', () => ({
	...jest.requireActual('uniwind'),
	useCSSVariable: (names) => (Array.isArray(names) ? names.map(() => '#18181b') : '#18181b'),
}));

const listeners = new Set();

export function setAppState(state) {
	AppState.currentState = state;
	[...listeners].forEach((listener) => listener(state));
}

beforeEach(() => {
	AppState.addEventListener = (_event, listener) => {
		listeners.add(listener);
		return { remove: () => listeners.delete(listener) };
	};
});
