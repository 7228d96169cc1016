function createLetterMap(letters: string, sounds: string): Map<string, string> {
  return new Map(sounds.split(' ').map((sound, index) => [letters.charAt(index), sound]));
}

const CONSONANTS = createLetterMap(
  'कखगघङचछजझञटठडढणतथदधनपफबभमयरलळवशषसह',
  'k kh g gh n ch chh j jh n t th d dh n t th d dh n p ph b bh m y r l l v sh sh s h',
);
const VOWELS = createLetterMap('अआइईउऊऋएऐओऔऑ', 'a a i i u u ri e ai o au o');
const VOWEL_SIGNS = createLetterMap('ािीुूृेैोौॉ', 'a i i u u ri e ai o au o');
const NASAL_SIGNS = createLetterMap('ंँ', 'n n');
const VIRAMA = '\u094d';
const NUKTA = '\u093c';
const SCHWA = 'ə';

/**
 * Latin spellings of Devanagari text, or none for other text. English names keep some unwritten
 * vowels ("Amalner") and drop others ("Ratlam"), so both forms are returned.
 */
export function transliterateDevanagari(text: string): string[] {
  if (!/\p{Script=Devanagari}/u.test(text)) return [];

  const letters = text.normalize('NFD').replaceAll(NUKTA, '').split('');
  const sounds = letters
    .map((letter, index) => transliterateLetter(letter, letters[index + 1] ?? ''))
    .join('')
    .replace(/ə(?![a-zə])/g, '');
  const spokenSounds = sounds.replace(/(?<=[aeiouə]n?[^aeiouə ]h?)ə(?=[^aeiouə ]h?[aeiou])/g, '');
  return [...new Set([sounds, spokenSounds])].map((spelling) => spelling.replaceAll(SCHWA, 'a'));
}

function transliterateLetter(letter: string, nextLetter: string): string {
  const consonant = CONSONANTS.get(letter);
  if (consonant) {
    return VOWEL_SIGNS.has(nextLetter) || nextLetter === VIRAMA ? consonant : consonant + SCHWA;
  }
  if (letter === VIRAMA) return '';
  return VOWELS.get(letter) ?? VOWEL_SIGNS.get(letter) ?? NASAL_SIGNS.get(letter) ?? letter;
}
