import { Platform } from 'react-native';

const LONDON = {
	languageTag: 'en-GB',
	timeZone: 'Europe/London',
	firstWeekday: 2,
	uses24hourClock: true,
};

const mockRegion = { ...LONDON };

const mockListeners = new Set();
const mockSubscribe = (listener) => {
	mockListeners.add(listener);
	return () => mockListeners.delete(listener);
};

jest.mock('expo-localization', () => ({
	useLocales() {
		jest.requireActual('react').useSyncExternalStore(
			mockSubscribe,
			() => mockRegion.languageTag,
		);
		return [mockRegion];
	},
	getLocales: () => [mockRegion],
	getCalendars: () => [mockRegion],
}));

// As in Hermes: no phone takes `calendar: 'gregory'` or an offset for a zone, and only iOS takes a
// calendar from the locale.
Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
	construct(Format, [locale, options]) {
		if (/^[+-]/.test(options?.timeZone)) throw new RangeError('Invalid timezone name!');
		const honoured = Platform.OS === 'ios' ? locale : locale?.replace('-u-ca-gregory', '');
		return new Format(honoured, { ...options, calendar: undefined });
	},
});

/** Changes what the system reports, as travelling or the phone's settings would. */
export function setRegion(changes) {
	Object.assign(mockRegion, changes);
	mockListeners.forEach((listener) => listener());
}

beforeEach(() => {
	setRegion(LONDON);
});
