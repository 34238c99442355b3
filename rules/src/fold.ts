/** Letters and signs that Unicode does not decompose, as an ordinary keyboard types them. */
const TYPED_AS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ŧ: 't',
  ı: 'i',
  ŋ: 'n',
  ɓ: 'b',
  ɗ: 'd',
  ƙ: 'k',
  ə: 'e',
  ɛ: 'e',
  ɔ: 'o',
  ς: 'σ',
  // Persian and Arabic keyboards differ in these two.
  '\u06cc': '\u064a',
  '\u06a9': '\u0643',
  '‘': "'",
  '’': "'",
  '‚': "'",
  ʼ: "'",
  ʻ: "'",
  '′': "'",
  '‛': "'",
  '‹': "'",
  '›': "'",
  '`': "'",
  '\u05f3': "'",
  '\u05f4': '"',
  '‟': '"',
  '“': '"',
  '”': '"',
  '„': '"',
  '«': '"',
  '»': '"',
  '‐': '-',
  '–': '-',
  '—': '-',
  '−': '-',
  '‒': '-',
  '―': '-',
  '\u05be': '-',
  '⁄': '/',
};
const NOT_DECOMPOSED = new RegExp(`[${Object.keys(TYPED_AS).join('')}]`, 'g');

/**
 * Accents, Hebrew and Arabic vowel points, and invisible formatting. The marks of Indic scripts, Thai and kana
 * stay, because without them a word is another word.
 */
const OPTIONAL_MARKS =
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670]|[\u00ad\u0640\u200b-\u200f\u202a-\u202e\u2060-\u2069]|\ufe0f/g;

/** The form in which two texts are compared: case, accents, typography and spacing make no difference. */
export const fold = (text: string): string =>
  text
    // Decomposed, these two would be a space and a pair of apostrophes.
    .replaceAll('´', "'")
    .replaceAll('″', '"')
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(NOT_DECOMPOSED, letter => TYPED_AS[letter] ?? letter)
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();
