// Hermes has none of these. The app brings its own plural rules.
delete Intl.PluralRules;
delete Intl.Locale;
