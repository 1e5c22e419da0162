import { spawnSync } from 'node:child_process';

function brokenRules(file, lines) {
	const { stdout } = spawnSync(`npx eslint --stdin --stdin-filename ${file} --format json`, {
		input: lines.join('\n'),
		shell: true,
		encoding: 'utf8',
	});
	return JSON.parse(stdout)[0].messages.filter(({ ruleId }) =>
		/restricted|no-console|lingui/.test(ruleId),
	);
}

test.each([
	[
		'network calls and logs',
		'src/services/clock.ts',
		[
			'fetch("");',
			'new XMLHttpRequest();',
			'new WebSocket("");',
			'globalThis.fetch("");',
			'navigator.sendBeacon("");',
			'import "expo/fetch";',
			'console.log("");',
		],
	],
	[
		'what Hermes lacks',
		'src/utils/text.ts',
		['new Intl.Segmenter();', 'new Intl.PluralRules();', 'Array.fromAsync([]);'],
	],
	[
		'imports that run upward',
		'src/rules/commands/focus.ts',
		[
			'import "@/services/clock";',
			'import "@/db/keys";',
			'import "../../../dev/chromium";',
			'import "@react-native-async-storage/async-storage";',
		],
	],
	[
		'words that are in no catalogue',
		'src/components/ui/glyph.tsx',
		[
			'<Text>Hello</Text>;',
			'<Text>of</Text>;',
			'<Row title="Settings" />;',
			'<View aria-label="close" />;',
			'showToast(`Kept ${count} drafts`);',
		],
	],
	[
		'words that miss their macro',
		'src/constants/words/common.ts',
		['const SAME = "Nothing changed.";'],
	],
	[
		'shared parts that know of the journal',
		'src/components/ui/glyph.tsx',
		['import "@/state/store";', 'import "@/components/log/day-dot";'],
	],
])('the linter bans %s', (_what, file, lines) => {
	expect(brokenRules(file, lines).map(({ line }) => lines[line - 1])).toEqual(lines);
});
