import type { CatalogType } from '@lingui/conf';
import { compileMessageOrThrow, type CompiledMessage } from '@lingui/message-utils/compileMessage';
import pickBy from 'lodash/pickBy';

/** The app's name, and the word to type before erasing. */
const UNTRANSLATED = ['Setdown', 'ERASE'];
const PLURAL_TYPES: Readonly<Record<string, Intl.PluralRuleType>> = {
	plural: 'cardinal',
	selectordinal: 'ordinal',
};

interface Placeholder {
	readonly name: string;
	readonly type?: Intl.PluralRuleType;
	readonly forms: Readonly<Record<string, CompiledMessage>>;
}

function placeholdersIn(message: CompiledMessage): Placeholder[] {
	return message.flatMap((token) => {
		if (typeof token === 'string') return [];
		const [name, kind = '', choices] = token;
		const forms = pickBy(Object(choices), Array.isArray);
		const own = { name, type: PLURAL_TYPES[kind], forms: forms as Placeholder['forms'] };
		return [own, ...Object.values(own.forms).flatMap(placeholdersIn)];
	});
}

function namesIn(message: CompiledMessage): string {
	return [...new Set(placeholdersIn(message).map(({ name }) => `{${name}}`))].sort().join(' ');
}

function isCounted(message: CompiledMessage): boolean {
	return placeholdersIn(message).some(({ type }) => type === 'cardinal');
}

function pluralFaults({ type, forms }: Placeholder, language: string): string[] {
	if (!type) return [];
	const rules = new Intl.PluralRules(language, { type });
	const formsOfCounts = Array.from({ length: 200 }, (_, index) => rules.select(index + 1));
	return rules.resolvedOptions().pluralCategories.flatMap((form) => {
		if (!forms[form]) return `lacks the plural form "${form}"`;
		// Russian's "one" is also the form for 21, so it can't spell the number out.
		const isShared = formsOfCounts.filter((other) => other === form).length > 1;
		return isShared && !forms[form].includes('#') ? `lacks # in the form "${form}"` : [];
	});
}

function messageFaults(source: string, translation: string, language: string): string[] {
	let compiled;
	try {
		compiled = compileMessageOrThrow(translation);
	} catch {
		return ["isn't valid ICU MessageFormat"];
	}
	const english = compileMessageOrThrow(source);
	const wanted = namesIn(english);
	return [
		...(namesIn(compiled) === wanted ? [] : [`needs exactly the placeholders [${wanted}]`]),
		...(isCounted(english) && !isCounted(compiled) ? ['needs plural forms'] : []),
		...placeholdersIn(compiled).flatMap((placeholder) => pluralFaults(placeholder, language)),
		...UNTRANSLATED.filter((word) => source.includes(word) && !translation.includes(word)).map(
			(word) => `must keep the word ${word}`,
		),
	];
}

/** What is wrong with a catalogue, given the English of each message in the code, by id. */
export function catalogueFaults(
	sources: Readonly<Record<string, string>>,
	catalogue: CatalogType,
	language: string,
): string[] {
	const unused = Object.entries(catalogue)
		.filter(([id]) => !(id in sources))
		.map(([, { message }]) => `"${message}" is no longer in the code`);
	const wrong = Object.entries(sources).flatMap(([id, source]) => {
		const { translation, obsolete, extra } = catalogue[id] ?? {};
		if (!translation?.trim() || obsolete) return `"${source}" has no translation`;
		if (String(extra?.flags).includes('fuzzy')) return `"${source}" is marked as fuzzy`;
		return messageFaults(source, translation, language).map((fault) => `"${source}" ${fault}`);
	});
	return [...wrong, ...unused];
}
