import { screen } from '@testing-library/react-native';

import { launchWithFocus, phone } from '../support/phone';

test.each([
	['Ring them!\nزنگ بزن!', ['Ring them!'], ['زنگ بزن!']],
	[
		'زنگ بزن!\n\n۴۵۰\nRing them!\nToday\nفردا',
		['Ring them!\nToday'],
		['زنگ بزن!\n\n۴۵۰', 'فردا'],
	],
])('the paragraphs of %j each keep to their own side', async (note, left, right) => {
	await launchWithFocus({ title: 'Rent', note }, '/matter');
	const isOnRight = (text) => screen.getByText(text).props.className.includes('text-right');
	expect([...left, ...right].filter(isOnRight)).toEqual(right);
});

test.each([
	['Note', 'note', ''],
	['Note', 'note', 'It goes on and on. '.repeat(8)],
	['First step', 'firstStep', ''],
])('History shows and says where a line break joined the %s (%#)', async (label, field, start) => {
	await launchWithFocus({ title: 'Rent', [field]: `${start}Late again` }, '/matter');
	await phone.press('Edit');
	await phone.type(label, `${start}Late\nagain`);
	await phone.press('Save');
	expect(screen.getByLabelText("Line break added after 'Late'")).toHaveTextContent(/Late ¶again/);
});
