import { catalogueFaults } from '../../dev/translations/faults';

const DRAFTS = '{count, plural, one {# draft} other {# drafts}}';
const FORMS = 'few {# черновика} many {# черновиков} other {# черновика}';

test.each([
	['Since {day}', { translation: 'С {day}' }, null],
	[DRAFTS, { translation: `{count, plural, one {# черновик} ${FORMS}}` }, null],
	['Since {day}', undefined, 'has no translation'],
	['Since {day}', { translation: ' ' }, 'has no translation'],
	['Since {day}', { translation: 'С {day}', extra: { flags: ['fuzzy'] } }, 'is marked as fuzzy'],
	['Since {day}', { translation: 'С {день}' }, 'needs exactly the placeholders [{day}]'],
	['Since {day}', { translation: "С '{day}'" }, 'needs exactly the placeholders [{day}]'],
	['Since {day}', { translation: 'С {day' }, "isn't valid ICU MessageFormat"],
	[DRAFTS, { translation: `{count, plural, ${FORMS}}` }, 'lacks the plural form "one"'],
	[DRAFTS, { translation: `{count, plural, one {Один} ${FORMS}}` }, 'lacks # in the form "one"'],
	[DRAFTS, { translation: '{count} черновиков' }, 'needs plural forms'],
	['Type ERASE', { translation: 'Введите СТЕРЕТЬ' }, 'must keep the word ERASE'],
])('%s as %j: %s', (source, entry, fault) => {
	const faults = catalogueFaults({ id: source }, entry ? { id: entry } : {}, 'ru');
	expect(faults).toEqual(fault ? [`"${source}" ${fault}`] : []);
});

test('a message that has left the code is stale', () => {
	expect(catalogueFaults({}, { id: { message: 'Old', translation: 'Старое' } }, 'ru')).toEqual([
		'"Old" is no longer in the code',
	]);
});
