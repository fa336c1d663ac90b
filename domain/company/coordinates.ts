import type { Point } from '../clock/geo';

const NUMBER = String.raw`\d+(?:\.\d+)?`;
const ANGLE = String.raw`${NUMBER}(?: ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?")?)?)?`;
const pairOf = (half: string, between: string): RegExp => new RegExp(`^(${half})${between}(${half})$`);

const NOTATIONS = [
  pairOf(`[+-]?${ANGLE}`, '(?: ?[,;] ?| )'),
  pairOf(`${ANGLE} ?[NSEW]`, ' ?[,;]? ?'),
  pairOf(`[NSEW] ?${ANGLE}`, ' ?[,;]? ?'),
];

/** The same text in one spelling of each sign. */
function tidy(text: string): string {
  const plain = text
    .toUpperCase()
    .replace(/^\s*\(|\)\s*$/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/−/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"');
  const decimalCommas = !plain.includes('.') && plain.match(/\d,(?=\d)/g)?.length === 2;
  return decimalCommas ? plain.replace(/(\d),(?=\d)/g, '$1.') : plain;
}

function degreesOf(half: string): number {
  const [degrees = NaN, minutes = 0, seconds = 0] = (half.match(/[\d.]+/g) ?? []).map(Number);
  if (minutes >= 60 || seconds >= 60) return NaN;
  return (/[-SW]/.test(half) ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

/** Reads a position as map apps copy it: signed, or with compass points, minutes and seconds. Null when it is none. */
export function parseCoordinates(text: string): Point | null {
  const plain = tidy(text);
  // "52,5" is one number written with a decimal comma, not latitude 52 and longitude 5.
  if (/^[+-]?\d+,\d+$/.test(plain)) return null;
  const [, first, second] = NOTATIONS.map((notation) => notation.exec(plain)).find(Boolean) ?? [];
  if (!first || !second) return null;
  const [northing, easting] = /[EW]/.test(first) ? [second, first] : [first, second];
  if (/[EW]/.test(northing) || /[NS]/.test(easting)) return null;
  const point = { lat: degreesOf(northing), lng: degreesOf(easting) };
  return Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180 ? point : null;
}
