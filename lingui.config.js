const { formatter } = require('@lingui/format-po');
const { readdirSync } = require('node:fs');

module.exports = {
	sourceLocale: 'en',
	pseudoLocale: 'en-XA',
	locales: readdirSync(`${__dirname}/src/constants/translations`)
		.filter((file) => file.endsWith('.po'))
		.map((file) => file.replace('.po', '')),
	catalogs: [
		{
			path: '<rootDir>/src/constants/translations/{locale}',
			include: ['<rootDir>/src/constants/words'],
		},
	],
	format: formatter({ lineNumbers: false, printPlaceholdersInComments: false }),
	orderBy: 'origin',
};
