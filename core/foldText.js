// Letters that Unicode does not split into a base letter and an accent.
const PLAIN_LETTERS = {
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ı: 'i',
  þ: 'th',
};
const KATAKANA_TO_HIRAGANA = 0x60;
const NOT_ASCII = /[^ -~]/;
const BETWEEN_WORDS = /[^\p{L}\p{M}\p{N}]+/u;

const plainLetters = (text) =>
  text
    .replace(/[™®©℠’‘ʼ´]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(/[øæœßđðłıþ]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA));

/** A text's words, without case, accents, apostrophes, trade marks or the kind of kana. */
export function foldedWords(text) {
  const plain = NOT_ASCII.test(text) ? plainLetters(text) : text.toLowerCase();
  return plain.replace(/['`]/g, '').split(BETWEEN_WORDS).filter(Boolean);
}

/** One key for every way to capitalise, space and punctuate a name. */
export const foldedKey = (text) => foldedWords(text).join('');
