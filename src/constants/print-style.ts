/** In points. */
export const PAGE_MARGIN = 64;

export const PAGE_STYLE = `@page {
	margin: ${PAGE_MARGIN}pt;
	@bottom-center { content: counter(page); font: 8pt GoogleSansFlex_400Regular, sans-serif; color: #65656e; }
}`;

export const PRINT_STYLE = `
* { margin: 0; }
body { font: 9pt/16pt GoogleSansFlex_400Regular, sans-serif; color: #18181b; -webkit-text-size-adjust: none; }
h1, h2, p { white-space: pre-wrap; overflow-wrap: anywhere; }
h1, h2, h3, .caption { break-inside: avoid; break-after: avoid; }
h1 { font: 32pt/40pt DMSerifDisplay_400Regular, serif; }
h2 { font: 19pt/26pt DMSerifDisplay_400Regular, serif; margin-top: 24pt; padding-top: 20pt; border-top: 0.5pt solid #c8c8cc; }
h3 { font: inherit; font-size: 7.5pt; letter-spacing: 0.6pt; text-transform: uppercase; margin: 14pt 0 2pt; }
h3, .caption, .date, .outcome { color: #65656e; }
h3:lang(ar), h3:lang(fa), h3:lang(hi), h3:lang(ja), h3:lang(ko), h3:lang(zh) { font-size: 9pt; letter-spacing: 0; text-transform: none; }
h1:lang(vi), h2:lang(vi), .writing:lang(vi) { font-family: serif; }
p:empty { height: 9pt; }
.caption { margin-bottom: 8pt; }
.writing { font: 10pt/16pt LibreBaskerville_400Regular, serif; }
.row { display: table; table-layout: fixed; width: 100%; break-inside: avoid; }
.row > * { display: table-cell; padding: 2pt 0; }
.date { width: 112pt; }
`;
