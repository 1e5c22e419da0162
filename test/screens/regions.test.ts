import { setRegion } from '../support/device/region';
import { launchWithFocus, phone } from '../support/phone';

async function recordAndOpenMatter() {
	await launchWithFocus();
	await phone.press('I took a step', /^Rent/);
}

test.each([
	['ps-AF', '3 Apr, 09:12'],
	['th-TH', '3 Apr, 09:12'],
	['en-GB-u-ca-buddhist', '3 Apr, 09:12'],
	['hu-HU', 'Apr 3, 09:12'],
	['C', 'Apr 3, 09:12'],
])('under the locale %s, dates are Gregorian and read %s', async (languageTag, when) => {
	setRegion({ languageTag });
	await recordAndOpenMatter();
	phone.sees(`Created · ${when}`);
	await phone.press('See the whole log');
	phone.sees('April 2027');
});

test.each([
	['GMT+08:00', '2027-04-04', '4 Apr, 00:30'],
	['GMT+0545', '2027-04-03', '3 Apr, 22:15'],
	['GMT-3:30', '2027-04-03', '3 Apr, 13:00'],
	['Etc/GMT-8', '2027-04-04', '4 Apr, 00:30'],
])('in the zone %s, 16:30 UTC is on %s', async (timeZone, localDate, when) => {
	setRegion({ timeZone });
	jest.setSystemTime(new Date('2027-04-03T16:30:00Z'));
	await recordAndOpenMatter();
	phone.sees(`Created · ${when}`);
	await phone.stores({ entries: [{ localDate }] });
});

test("a zone that Intl doesn't know stops nothing", async () => {
	setRegion({ timeZone: 'Etc/Unknown' });
	await recordAndOpenMatter();
	await phone.stores({ entries: [{ outcome: 'stepped' }] });
});
