const LONDON = {
	languageTag: 'en-GB',
	timeZone: 'Europe/London',
	firstWeekday: 2,
	uses24hourClock: true,
};

const mockRegion = { ...LONDON };

jest.mock('expo-localization', () => ({
	getLocales: () => [mockRegion],
	getCalendars: () => [mockRegion],
}));

/** Changes what the system reports, as travelling or the phone's settings would. */
export const setRegion = (changes) => Object.assign(mockRegion, changes);

beforeEach(() => {
	setRegion(LONDON);
});
