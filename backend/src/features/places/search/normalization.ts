const WORD_SYNONYMS = new Map([
  ['rd', 'road'],
  ['stn', 'station'],
  ['rly', 'railway'],
  ['jn', 'junction'],
  ['jct', 'junction'],
  ['ngr', 'nagar'],
  ['blk', 'block'],
  ['center', 'centre'],
]);

/** Spellings of one sound, in Latin and in Devanagari. */
const SPELLING_VARIANTS: Record<string, string> = {
  ee: 'i',
  oo: 'u',
  w: 'v',
  ई: 'इ',
  ऊ: 'उ',
  ऑ: 'आ',
  ळ: 'ल',
  '\u0940': '\u093f', // Vowel signs: long i to short i.
  '\u0942': '\u0941', // Long u to short u.
  '\u0949': '\u093e', // Candra o to long a.
  '\u0901': '\u0902', // Candrabindu to anusvara.
};

const SPELLING_VARIANT_PATTERN = new RegExp(Object.keys(SPELLING_VARIANTS).join('|'), 'g');
// Latin accents, the Devanagari nukta, zero-width characters and apostrophes.
const IGNORED_PATTERN = /[\u0300-\u036f]|\u093c|[\p{Cf}'’]/gu;
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;
const DEVANAGARI_DIGITS = '०१२३४५६७८९';

/** Lowercase words without accents, punctuation or abbreviations. */
export function splitWords(text: string): string[] {
  const words = text
    .normalize('NFKD')
    .replace(IGNORED_PATTERN, '')
    .replace(/[०-९]/g, (digit) => String(DEVANAGARI_DIGITS.indexOf(digit)))
    .toLowerCase()
    .replace(/(?<=\d)(st|nd|rd|th)\b/g, '')
    .replace(/\bsec[ .-]*(?=\d)/g, 'sector ')
    .match(WORD_PATTERN);
  return words?.map((word) => WORD_SYNONYMS.get(word) ?? word) ?? [];
}

/**
 * The words of `text` in phonetic form, where "Marathahalli" equals "Maratahali", then as written.
 * Both are needed, because one typo can change two characters of the phonetic form.
 */
export function listWordForms(text: string): string[][] {
  const words = splitWords(text);
  if (words.length === 0) return [];
  const phoneticWords = words.map(toPhoneticWord);
  return toSearchKey(phoneticWords) === toSearchKey(words) ? [words] : [phoneticWords, words];
}

/** Drops the spaces, so that "Silk Board" and "Silkboard" have one key. */
export function toSearchKey(words: readonly string[]): string {
  return words.join('');
}

function toPhoneticWord(word: string): string {
  return word
    .replace(SPELLING_VARIANT_PATTERN, (variant) => SPELLING_VARIANTS[variant]!)
    .replace(/([bdgkst])h/g, '$1')
    .replace(/([a-z])\1/g, '$1');
}
