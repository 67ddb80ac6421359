/** Latin accents, the Arabic tatweel, and Arabic vowel marks and hamza. Kana voicing marks stay. */
const DIACRITIC_PATTERN = /[\u0300-\u036f]|\u0640|[\u064b-\u065f]|\u0670/g;
const KATAKANA_PATTERN = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Letters that Unicode normalisation does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  '\u0671': '\u0627', // alef wasla to alef
  '\u0629': '\u0647', // teh marbuta to heh
  '\u0649': '\u064a', // alef maksura to yeh
  '\u06cc': '\u064a', // Persian yeh to yeh
  '\u06a9': '\u0643', // Persian kaf to kaf
};
const LETTER_PATTERN = new RegExp(
  `[${Object.keys(LETTER_REPLACEMENTS).join('')}]`,
  'g',
);

/** Removes differences of case, accents, Arabic letter variants, kana type, width and punctuation. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITIC_PATTERN, '')
    .replace(LETTER_PATTERN, letter => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(KATAKANA_PATTERN, kana =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    )
    .replace(/[\p{Cf}'’ʻʼ.・]/gu, '')
    .replace(/[\p{P}\s]+/gu, ' ')
    .trim();
}
