import 'react-native-gesture-handler/jestSetup';

import { AppState, View } from 'react-native';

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

const mockModals = [];

/** Each `Modal` that the system is presenting, from the bottom up. */
export const modals = mockModals;

// As in RCTModalHostViewComponentView.mm, dismissing takes a moment even with no animation. Only iOS
// reports its end, and only for a `Modal` that is still mounted.
jest.mock('react-native/Libraries/Modal/Modal', () => {
	const { createElement, useEffect, useRef } = jest.requireActual('react');

	function Modal({ visible = true, ...props }) {
		const onDismiss = useRef(null);
		useEffect(() => {
			const { Platform } = jest.requireActual('react-native');
			if (Platform.OS === 'ios') onDismiss.current = props.onDismiss;
			return () => void (onDismiss.current = null);
		});
		useEffect(() => {
			if (!visible) return undefined;
			const modal = {};
			mockModals.push(modal);
			return () => {
				mockModals.splice(mockModals.indexOf(modal), 1);
				setTimeout(() => onDismiss.current?.(), 10);
			};
		}, [visible]);
		return visible ? createElement('Modal', props) : null;
	}
	return { __esModule: true, default: Modal };
});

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

// Jest lays nothing out, so every view is at the top of the window.
View.prototype.getBoundingClientRect = () => ({ top: 0 });
