import { splitGraphemes } from 'unicode-segmenter/grapheme';

// Hermes has no Intl.Segmenter.
export { countGraphemes } from 'unicode-segmenter/grapheme';

const PUNCTUATION_OR_FORMAT_CHARACTER = /^[\p{P}\p{Cf}]$/u;
const CASED_LETTER_OR_DIGIT = /^[\p{Lu}\d]/u;
const COMBINING_DIACRITICS = /[\u0300-\u036f]/g;
// Latin letters that Unicode does not decompose, spelled as the server's search spells them.
const ASCII_SPELLINGS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ı: 'i',
};

function splitWords(text) {
  return text.trim().split(/\s+/);
}

function findInitial(word) {
  return [...splitGraphemes(word.toUpperCase())].find(
    (grapheme) => !PUNCTUATION_OR_FORMAT_CHARACTER.test(grapheme),
  );
}

/**
 * Returns the first grapheme of the first and of the last word of `name`, in upper case. Uncased
 * scripts and emoji get one initial: two Arabic letters join into a word, and wide ones overflow.
 */
export function getInitials(name, maxCount = 2) {
  const initials = splitWords(name).map(findInitial).filter(Boolean);
  if (initials.length === 0) {
    return [...splitGraphemes(name.trim())][0] ?? '';
  }
  const [firstInitial, ...otherInitials] = initials;
  const outerInitials = [firstInitial, ...otherInitials.slice(-1)].slice(0, maxCount);
  const canCombine = outerInitials.every((initial) => CASED_LETTER_OR_DIGIT.test(initial));
  return canCombine ? outerInitials.join('') : firstInitial;
}

export function getFirstName(name) {
  return splitWords(name)[0];
}

/** Removes case, accents and repeated whitespace, so that "zurich" matches "Zürich". */
export function normalizeSearchText(text) {
  const foldedText = text.normalize('NFKD').replace(COMBINING_DIACRITICS, '').toLowerCase();
  const letters = [...foldedText].map((letter) => ASCII_SPELLINGS[letter] ?? letter);
  return splitWords(letters.join('')).join(' ');
}
