import PolyfillPluralRules from 'intl-pluralrules/plural-rules';

/**
 * The polyfill formats a count with its `options` and reads the last digits of the text. A
 * thousands separator would select the wrong form: in Arabic from 1,003, in French at 1,000,000.
 */
class PluralRules extends PolyfillPluralRules {
  constructor(locales?: Intl.LocalesArgument, options?: Intl.PluralRulesOptions) {
    const formatOptions = { ...options, useGrouping: false };
    super(locales, formatOptions);
  }
}

// Hermes has no Intl.PluralRules, and i18next would silently fall back to one/other.
Object.assign(Intl, { PluralRules });
