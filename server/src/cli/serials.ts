import { randomInt } from 'node:crypto';

const SERIAL_LENGTH = 12;
/** Omits 0, O, 1, I and L, which are easily confused when a serial is typed from a label. */
const SERIAL_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** A serial is all that a claim requires, so it must be unguessable (59 bits). */
export function generateSerial(): string {
  const getCharacter = (): string => SERIAL_ALPHABET.charAt(randomInt(SERIAL_ALPHABET.length));
  return Array.from({ length: SERIAL_LENGTH }, getCharacter).join('');
}
