// Hermes has no Intl.PluralRules. This adds it only where it is missing.
import 'intl-pluralrules';
