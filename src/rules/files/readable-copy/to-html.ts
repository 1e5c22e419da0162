import escape from 'lodash/escape';

import { PRINT_STYLE } from '@/constants/print-style';
import type { CopyBlock } from '@/types/copy';
import { currentLanguage, isMirrored } from '@/utils/language';

const TAGS: Readonly<Record<CopyBlock['kind'], string>> = {
	title: 'h1',
	heading: 'h2',
	label: 'h3',
	caption: 'p',
	writing: 'p',
	event: 'p',
};

function blockToHtml({ kind, text, date, outcome }: CopyBlock): string {
	const paragraphs = (text ? text.split(/\r\n?|\n/) : [])
		.map((line) => `<${TAGS[kind]} class="${kind}" dir="auto">${escape(line)}</${TAGS[kind]}>`)
		.join('');
	if (!date) return paragraphs;
	const answer = outcome ? `<p class="outcome">${escape(outcome)}</p>` : '';
	return `<div class="row"><p class="date">${escape(date)}</p><div>${answer}${paragraphs}</div></div>`;
}

/** `title` is stored in the PDF and may name it, so it must hold nothing that a person wrote. */
export function toHtml(blocks: readonly CopyBlock[], title: string, deviceStyle: string): string {
	return (
		`<!doctype html><html lang="${currentLanguage()}" dir="${isMirrored() ? 'rtl' : 'ltr'}" translate="no"><head><meta charset="utf-8">` +
		`<title>${escape(title)}</title><style>${deviceStyle}${PRINT_STYLE}</style></head>` +
		`<body>${blocks.map(blockToHtml).join('\n')}</body></html>`
	);
}
