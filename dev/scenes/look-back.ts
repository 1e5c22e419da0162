import type { Scene } from './tour';
import { go, press, search, via, type Way } from './ways';

const erase: Way = async (app) => {
	await app.erase();
	await app.text('Nothing set down yet').waitFor();
};

/** From Focus, in the sample journal. */
export const LOOK_BACK_SCENES: readonly Scene[] = [
	['look-back', press('Look back'), 'Finished a step'],
	['look-back-day', press('8 March, stepped'), 'Read the part about repairs'],
	['look-back-months', press('March 2027, choose a month'), /^Jan$/],
	['look-back-endings', press('Jan'), 'They owed me forty pounds'],
	['look-back-search', search('lease'), 'in the shoebox'],
	['look-back-no-match', search('passport'), 'Nothing matches'],
	['look-back-empty', via(go('/settings'), erase, go('/look-back')), 'Nothing to look back on'],
];
