import type { User } from '../../../protocol/types';

// Each default is in API units, and is a round number in the user's own units.

const MM_PER_INCH = 25.4;

function toCelsius(fahrenheit: number): number {
  return (fahrenheit - 32) / 1.8;
}

export function getDefaultPrecipMm(units: User['units']): number {
  return units === 'imperial' ? 0.2 * MM_PER_INCH : 5;
}

export function getFrostTempC(units: User['units']): number {
  return units === 'imperial' ? toCelsius(36) : 2;
}

export function getHeatTempC(units: User['units']): number {
  return units === 'imperial' ? toCelsius(82) : 28;
}
