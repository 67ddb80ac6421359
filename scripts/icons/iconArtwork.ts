// SVG fragments on a square canvas of CANVAS_SIZE units with the origin at its centre.
export const CANVAS_SIZE = 1024;

const CANVAS_RECT = 'x="-512" y="-512" width="1024" height="1024"';

// The tag is drawn pointing up, then rotated about the origin to point to the top right.
const TAG_TRANSFORM = 'rotate(45) translate(0 -42)';
const TAG_PATH =
  'M-52-374 A74 74 0 0 1 52-374 L206-220 A82 82 0 0 1 230-162 V282 A78 78 0 0 1 152 360 ' +
  'H-152 A78 78 0 0 1-230 282 V-162 A82 82 0 0 1-206-220 Z';
// The counter-rotation keeps the clock upright.
const CLOCK_TRANSFORM = `${TAG_TRANSFORM} translate(0 -112) rotate(-45)`;
const CLOCK_RADIUS = 164;

function drawClock(handColor: string, tickColor: string): string {
  const ticks = [0, 90, 180, 270].map(
    angle => `<path d="M0-134 V-122" transform="rotate(${angle})"/>`,
  );
  return `
    <g transform="${CLOCK_TRANSFORM}" fill="none" stroke-linecap="round" stroke-linejoin="round">
      <g stroke="${tickColor}" stroke-width="17">${ticks.join('')}</g>
      <path d="M-62-40 L0 0 L90-58" stroke="${handColor}" stroke-width="28"/>
      <circle r="26" fill="${handColor}"/>
    </g>`;
}

function drawPriceLines(color: string): string {
  return `
    <path d="M-118 150 H118 M-118 246 H30" transform="${TAG_TRANSFORM}"
      stroke="${color}" stroke-width="44" stroke-linecap="round"/>`;
}

const DEFINITIONS = `
  <linearGradient id="teal" x1="0.8" y1="0" x2="0.2" y2="1">
    <stop stop-color="#0A4A4C"/><stop offset="1" stop-color="#06292C"/>
  </linearGradient>
  <radialGradient id="glow" cx="0.9" cy="0.05" r="0.85">
    <stop stop-color="#2DD9CE" stop-opacity="0.3"/>
    <stop offset="1" stop-color="#2DD9CE" stop-opacity="0"/>
  </radialGradient>
  <linearGradient id="amber" x1="0.2" y1="0" x2="0.8" y2="1">
    <stop stop-color="#FFDC85"/><stop offset="0.5" stop-color="#FFC24B"/>
    <stop offset="1" stop-color="#F7A426"/>
  </linearGradient>
  <filter id="shadow" filterUnits="userSpaceOnUse" ${CANVAS_RECT} color-interpolation-filters="sRGB">
    <feDropShadow dx="0" dy="16" stdDeviation="20" flood-color="#011315" flood-opacity="0.55"/>
  </filter>
  <mask id="hole" maskUnits="userSpaceOnUse" ${CANVAS_RECT}>
    <rect ${CANVAS_RECT} fill="white"/>
    <circle r="${CLOCK_RADIUS}" transform="${CLOCK_TRANSFORM}"/>
  </mask>
  <mask id="priceLines" maskUnits="userSpaceOnUse" ${CANVAS_RECT}>
    <rect ${CANVAS_RECT} fill="white"/>${drawPriceLines('black')}
  </mask>`;

function drawTag(fill: string): string {
  return `<g mask="url(#hole)"><path d="${TAG_PATH}" transform="${TAG_TRANSFORM}" fill="${fill}"/></g>`;
}

export const COLOR_MARK = `
  <g filter="url(#shadow)">${drawTag('url(#amber)')}</g>
  ${drawPriceLines('#C9790C')}
  ${drawClock('#FFFFFF', '#2DD9CE')}`;

export const MONOCHROME_MARK = `
  <g mask="url(#priceLines)">${drawTag('white')}</g>
  ${drawClock('white', 'white')}`;

export function drawBackground(cornerRadius: number): string {
  return ['teal', 'glow']
    .map(id => `<rect ${CANVAS_RECT} rx="${cornerRadius}" fill="url(#${id})"/>`)
    .join('');
}

export function scaleArtwork(artwork: string, factor: number): string {
  return `<g transform="scale(${factor})">${artwork}</g>`;
}

export function createSvgDocument(artwork: string): string {
  return `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">
      <defs>${DEFINITIONS}</defs>${artwork}
    </svg>`.trim();
}
