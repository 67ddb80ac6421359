/** Upper bounds of glyph advances in the bold fonts, in em. The first matching pattern applies. */
const GLYPH_WIDTHS = [
  { pattern: /[\p{Cf}\p{Mn}]/u, width: 0 },
  { pattern: /[\s.,:'’٫٬iíjlI]/u, width: 0.3 },
  { pattern: /[frt]/u, width: 0.44 },
  { pattern: /[mwMW%₩₦₨\u3000-\u9fff\uff00-\uffef]/u, width: 1 },
  { pattern: /[a-zà-ÿ\u0600-\u06ff]/u, width: 0.62 },
  { pattern: /[0-9]/u, width: 0.7 },
];

const DEFAULT_GLYPH_WIDTH = 0.8;

/** Returns the width of `text` on one line, in em, erring on the wide side. */
export function estimateTextWidth(text: string): number {
  return [...text].reduce((totalWidth, character) => {
    const glyph = GLYPH_WIDTHS.find(({ pattern }) => pattern.test(character));
    return totalWidth + (glyph?.width ?? DEFAULT_GLYPH_WIDTH);
  }, 0);
}
