// Expo's dev server needs this, and Node 20 lacks it.
Promise.withResolvers ??= function withResolvers() {
	const settlers = {};
	const promise = new Promise((resolve, reject) => Object.assign(settlers, { resolve, reject }));
	return { promise, ...settlers };
};

const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

const config = getDefaultConfig(__dirname);
config.transformer.babelTransformerPath = require.resolve('./scripts/metro-transformer');
config.resolver.sourceExts.push('po');
// In a browser, a module runs when it is first used, and not at launch.
config.transformer.getTransformOptions = async (_entries, { platform }) => ({
	transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
});

module.exports = withUniwindConfig(config, {
	cssEntryFile: './src/global.css',
	dtsFile: './src/uniwind-types.d.ts',
});
