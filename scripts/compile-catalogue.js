const { createCompiledCatalog } = require('@lingui/cli/api');
const mapValues = require('lodash/mapValues');
const path = require('node:path');
const { deflateRawSync } = require('node:zlib');

const { format, pseudoLocale, sourceLocale } = require('../lingui.config');

/**
 * Turns a PO file into a module. A phone's bundle holds every language, at two bytes a letter in
 * Hermes, so there they are packed to a quarter of that, and only the one in use is unpacked.
 */
exports.compileCatalogue = (text, file, isForPhone) => {
	const locale = path.basename(file, '.po');
	const messages = mapValues(
		format.parse(text, {}),
		(entry) => entry.translation || entry.message,
	);
	const { source } = createCompiledCatalog(locale, messages, { namespace: 'json', pseudoLocale });
	if (!isForPhone || locale === sourceLocale) return `module.exports = ${source};`;

	return `const { inflateSync, strFromU8, strToU8 } = require('fflate');
		const packed = atob('${deflateRawSync(source).toString('base64')}');
		module.exports = JSON.parse(strFromU8(inflateSync(strToU8(packed, true))));`;
};
