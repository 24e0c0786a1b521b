import { coordinatesSchema, type Coordinates } from './schemas.js';

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const MINUTES_AND_SECONDS = String.raw`(?:\s*(${NUMBER})\s*['′’](?:\s*(${NUMBER})\s*["″”])?)?`;
/** Captures sign, degrees, minutes and seconds. */
const ANGLE = String.raw`([-−+]?)(${NUMBER})(?:\s*°${MINUTES_AND_SECONDS})?`;
const COORDINATES = new RegExp(
  String.raw`^\(?${ANGLE}\s*([NS])?\s*[,;\s]\s*${ANGLE}\s*([EW])?\)?$`,
  'i',
);
/** `52,52` is a latitude with a decimal comma, and not the position 52 N 52 E. */
const SINGLE_NUMBER = /^\s*[-−+]?\d+,\d+\s*$/;

/** Reads `52.52, -13.4`, `52,52 -13,4`, `52.52 N 13.4 W` or `52°31'12"N 13°24'W`; latitude first. */
export function parseCoordinates(text: string): Coordinates | undefined {
  const groups = COORDINATES.exec(text.trim())?.slice(1);
  if (!groups || SINGLE_NUMBER.test(text)) return undefined;
  return coordinatesSchema.safeParse({
    lat: toDegrees(groups.slice(0, 5)),
    lon: toDegrees(groups.slice(5)),
  }).data;
}

function toDegrees([sign = '', degrees, minutes, seconds, hemisphere = '']: string[]): number {
  const magnitude = toNumber(degrees) + toNumber(minutes) / 60 + toNumber(seconds) / 3600;
  return /[-−SW]/i.test(sign + hemisphere) ? -magnitude : magnitude;
}

function toNumber(text = '0'): number {
  return Number(text.replace(',', '.'));
}
