const { getDefaultConfig } = require('expo/metro-config');

const { compileCatalogue } = require('./compile-catalogue');

const expo = require(getDefaultConfig(`${__dirname}/..`).transformer.babelTransformerPath);

/** Expo's own transformer, which can then import a PO file too. */
module.exports = {
	...expo,
	transform(input) {
		const { src, filename, options } = input;
		if (!filename.endsWith('.po')) return expo.transform(input);
		return expo.transform({
			...input,
			src: compileCatalogue(src, filename, options.platform !== 'web'),
		});
	},
};
