/** Hermes has no plural rules. Each language's folder brings its own data. */
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
