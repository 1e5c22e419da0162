export type Language = 'english' | 'chinese';

const VOCABULARY: Readonly<Record<Language, readonly string[]>> = {
	english: (
		'the a about after again and ask bank before bill boiler call café dentist deposit email ' +
		'find form friend garden house I insurance keep landlord late lease letter maybe meeting ' +
		'money morning mum need not pay put rent reply results should sister sleep still talk tax ' +
		'think tired to today tomorrow visit waiting walk week with work worry write'
	).split(' '),
	chinese: (
		'房东 房租 合同 银行 账单 牙医 押金 邮件 表格 朋友 保险 妈妈 姐姐 睡觉 担心 工作 今天 明天 ' +
		'打电话 等结果 写信 散步 还没有 也许 应该 需要 再想想 早上 这周 回复 ， 。 我 的 了'
	).split(' '),
};

/** Filler of about `length` characters, and never more. */
export function writeProse(random: () => number, language: Language, length: number): string {
	const words = VOCABULARY[language];
	const gap = language === 'english' ? ' ' : '';
	let text = '';
	while (text.length < length) text += words[Math.floor(random() * words.length)] + gap;
	return text.charAt(0).toUpperCase() + text.slice(1, length).trimEnd();
}
