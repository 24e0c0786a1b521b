import { parseDecimal } from './numbers';

export interface Coordinates {
  lat: number;
  lon: number;
}

const NUMBER = String.raw`[-+−]?\d+(?:[.,]\d+)?`;
/** A comma without a space separates the two only when a decimal point rules out a decimal comma. */
const SEPARATOR = String.raw`\s*;\s*|\s*,?\s+|(?<=\.\d+°?[NS]?|[NS]),`;
const COORDINATES_PATTERN = new RegExp(
  `^(${NUMBER})°?\\s*([NS])?(?:${SEPARATOR})(${NUMBER})°?\\s*([EW])?$`,
);

function toDegrees(text = '', isNegative: boolean): number {
  const degrees = parseDecimal(text) ?? NaN;
  return isNegative ? -Math.abs(degrees) : degrees;
}

/** Reads "52.06, -2.72", "52,06 -2,72" or "52.06° N, 2.72° W". The range is not checked. */
export function parseCoordinates(text: string): Coordinates | null {
  const match = COORDINATES_PATTERN.exec(text.trim().toUpperCase());
  if (!match) return null;
  return { lat: toDegrees(match[1], match[2] === 'S'), lon: toDegrees(match[3], match[4] === 'W') };
}

export function isOnEarth({ lat, lon }: Coordinates): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

/** "52.06° N, 2.72° W" */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  const latitude = `${Math.abs(lat).toFixed(2)}° ${lat < 0 ? 'S' : 'N'}`;
  return `${latitude}, ${Math.abs(lon).toFixed(2)}° ${lon < 0 ? 'W' : 'E'}`;
}
