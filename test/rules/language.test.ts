import { LANGUAGES } from '@/constants/languages';
import { BACKUP_WORDS } from '@/constants/words/backup';
import { DOCUMENT_WORDS } from '@/constants/words/copy';
import { PREVIEW_WORDS } from '@/constants/words/restore';
import { readBackupJson } from '@/rules/files/backup-json';
import { toHtml } from '@/rules/files/readable-copy/to-html';
import { toMarkdown } from '@/rules/files/readable-copy/to-markdown';
import { matchLanguage } from '@/rules/match-language';
import { describeEvent } from '@/rules/views/history';
import { loadLanguage } from '@/services/language';
import { readRegion } from '@/services/region';
import { createDateFormats } from '@/utils/date-format';
import { fitToScript } from '@/utils/script';

import { SHIPPED_LANGUAGES } from '../support/catalogues';
import { setRegion } from '../support/device/region';

const speak = async (language) => (await loadLanguage(language))();
const dates = () => createDateFormats(readRegion(), '2027-04-03');

afterEach(() => speak('en'));

test('every catalogue is offered', () => {
	expect(LANGUAGES.toSorted()).toEqual([...SHIPPED_LANGUAGES, 'en-XA'].toSorted());
});

test.each([
	['es-MX', 'es'],
	['es-419', 'es'],
	['pt-PT', 'pt-BR'],
	['de_CH', 'de'],
	['in-ID', 'id'],
	['fa-AF', 'fa'],
	['zh', 'zh-Hans'],
	['zh-SG', 'zh-Hans'],
	['zh-Hans-HK', 'zh-Hans'],
	['zh-HK', 'zh-Hant'],
	['zh-tw', 'zh-Hant'],
	['zh-Hant-CN', 'zh-Hant'],
	['yue-HK', 'zh-Hant'],
	['ca-ES fr-FR es-ES', 'fr'],
	['en-IN hi-IN', 'en'],
	['he-IL', 'en'],
	['C', 'en'],
	['constructor', 'en'],
])('a device that prefers %s gets %s', (tags, language) => {
	expect(matchLanguage(tags.split(' '))).toBe(language);
});

test("plurals need no Intl.PluralRules of the engine's own", async () => {
	expect(String(Intl.PluralRules)).not.toContain('[native code]');
	await speak('ru');
	expect([1, 2, 5, 11, 21, 1002].map(PREVIEW_WORDS.rows.drafts)).toEqual([
		'1 черновик',
		'2 черновика',
		'5 черновиков',
		'11 черновиков',
		'21 черновик',
		'1\u00a0002 черновика',
	]);
});

test.each(SHIPPED_LANGUAGES)('%s has plural rules of its own, in any region', (language) => {
	const [code] = language.split('-');
	expect(new Intl.PluralRules([`${code}-GB`, 'en']).resolvedOptions().locale).toBe(code);
});

test.each(SHIPPED_LANGUAGES)(
	'in %s, a count is whole and a readable copy is told from a backup',
	async (language) => {
		await speak(language);
		expect(PREVIEW_WORDS.rows.drafts(7)).toMatch(/^[^#{}]*[7٧۷][^#{}]*$/);
		const copy = toMarkdown([{ kind: 'title', text: DOCUMENT_WORDS.title }]);
		expect(() => readBackupJson(Buffer.from(copy))).toThrow('readable-copy');
	},
);

test.each([
	['fa', 'fa-IR', 'شنبه ۳ آوریل'],
	['ar', 'ar-SA', 'السبت، ٣ أبريل'],
	['de', 'en-US', 'Samstag, 3. April'],
	['ja', 'th-TH', '4月3日土曜日'],
	['en', 'ja-JP', 'Saturday, April 3'],
])('in %s on a device set to %s, the date is Gregorian: %s', async (language, languageTag, day) => {
	setRegion({ languageTag });
	await speak(language);
	expect(dates().day('2027-04-03', 'full')).toBe(day);
});

test("a date's own full stop ends its sentence", async () => {
	await speak('ru');
	expect(BACKUP_WORDS.lastMade(dates().day('2027-04-03', 'short'))).toMatch(/3 апр\.(?!\.)/);
});

test.each(['en', 'ar', 'ja'])(
	"in %s, History quotes a person's text as it is",
	async (language) => {
		await speak(language);
		const note = String.raw`C:\x41\u0042\\ {count} # 'so'... $&`;
		const answer = (outcome, text) =>
			JSON.stringify({ localDate: '2027-04-03', outcome, note: text });
		const event = {
			kind: 'entry_changed',
			before: answer('skipped', ''),
			after: answer('stepped', note),
			at: '2027-04-03T08:12:00.000Z',
		};
		expect(describeEvent(event, dates())).toContain(
			language === 'ar' ? `\u2068${note}\u2069` : note,
		);
	},
);

test('a printed copy says its language and direction', async () => {
	await speak('fa');
	expect(toHtml([], '', '')).toContain('<html lang="fa" dir="rtl"');
});

test.each([
	['Złóż to, İpek', 'font-display', 'font-display'],
	['Фокус', 'font-display', 'font-system-serif font-[600] leading-snug'],
	['Mối lo', 'font-book', 'font-system-serif'],
	['Mối lo', 'font-medium uppercase', 'font-medium uppercase'],
	['Шаг', 'font-medium uppercase', 'uppercase font-system font-[500]'],
	[
		'خطوة',
		'font-medium uppercase tracking-[3px]',
		'font-system font-[500] text-[0.8125rem] normal-case tracking-normal leading-relaxed',
	],
])('%s in %s is set in %s', (text, classes, fitted) => {
	expect(fitToScript(classes, text)).toBe(fitted);
});
