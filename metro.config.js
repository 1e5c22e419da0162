// Expo's dev server needs this, and Node 20 lacks it.
Promise.withResolvers ??= function withResolvers() {
	const settlers = {};
	const promise = new Promise((resolve, reject) => Object.assign(settlers, { resolve, reject }));
	return { promise, ...settlers };
};

const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

module.exports = withUniwindConfig(getDefaultConfig(__dirname), {
	cssEntryFile: './src/global.css',
	dtsFile: './src/uniwind-types.d.ts',
});
