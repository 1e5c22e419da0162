import which from 'which';

/** What the tests need beside Chromium: each Debian package, and its program's names on PATH. */
const PROGRAMS = {
	'firefox-esr': ['firefox-esr', 'firefox'],
	'webkit2gtk-driver': ['WebKitWebDriver'],
	xvfb: ['Xvfb'],
};
type Package = keyof typeof PROGRAMS;

function findProgram(name: Package): string | null | undefined {
	return PROGRAMS[name].map((program) => which.sync(program, { nothrow: true })).find(Boolean);
}

export function missingPackages(): Package[] {
	return (Object.keys(PROGRAMS) as Package[]).filter((name) => !findProgram(name));
}

export function programOf(name: Package): string {
	const path = findProgram(name);
	if (!path) throw new Error(`${name} is missing. On Debian, \`npm run browsers\` installs it.`);
	return path;
}
