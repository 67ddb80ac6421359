/** Arabic-Indic digits start at U+0660 and Persian digits at U+06F0. */
const EASTERN_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Maps digits, spaces and punctuation to ASCII, except the Arabic decimal separator. */
export function normalizeNumberText(text: string): string {
  return text
    .replace(/['’‘ʼ´`＇\u066c]/g, ' ')
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(EASTERN_DIGIT_PATTERN, digit => String(digit.charCodeAt(0) % 16))
    .replace(/[\u060c、]/g, ',')
    .replace(/。/g, '.')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}
