import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';
import mapValues from 'lodash/mapValues';

import { catalogueFaults } from './faults';

/** Checks the languages that are named, or else all of them, against the code. */
async function checkTranslations(named: readonly string[]): Promise<void> {
	const config = getConfig();
	const real = config.locales.filter((language) => language !== config.pseudoLocale);
	for (const catalogues of await getCatalogs(config)) {
		const sources = mapValues(await catalogues.collect(), ({ message = '' }) => message);
		for (const language of named.length > 0 ? named : real) {
			const faults = catalogueFaults(sources, await catalogues.read(language), language);
			faults.forEach((fault) => console.error(`${language}.po: ${fault}`));
			if (faults.length > 0) process.exitCode = 1;
		}
	}
}

void checkTranslations(process.argv.slice(2));
