// Hermes has no `Intl.PluralRules`. FormatJS's would need `Intl.Locale`, which it lacks too.
import 'intl-pluralrules';
