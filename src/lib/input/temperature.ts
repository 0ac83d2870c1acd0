import { roundTo } from '../numbers';
import { NUMBER, numberValue, tidy } from './number';
import { type Bounds, isWithin } from '../recipe/limits';

export const TEMPERATURE_UNITS = ['C', 'F'] as const;
export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];

/** Tidying turns the ordinal sign, which keyboards offer in place of a degree sign, into "o". */
const TEMPERATURE = new RegExp(
  `^(-?)(${NUMBER}) ?(?:°|o|deg|degrees)? ?(c|f|celsius|fahrenheit)?$`,
);

/** Gives °C, or null. A number with no unit is in `unit`. */
export function readTemperature(
  text: string,
  unit: TemperatureUnit,
  boundsC: Bounds,
): number | null {
  const [, minus, digits, typedUnit = unit] = TEMPERATURE.exec(tidy(text)) ?? [];
  const size = digits === undefined ? null : numberValue(digits, false);
  if (size === null) return null;

  const degrees = minus ? -size : size;
  const celsius = roundTo(/^f/i.test(typedUnit) ? (degrees - 32) / 1.8 : degrees, 2);
  return isWithin(celsius, boundsC) ? celsius : null;
}

export function writeTemperature(celsius: number, unit: TemperatureUnit, decimals = 1): string {
  return `${roundTo(unit === 'F' ? celsius * 1.8 + 32 : celsius, decimals)} °${unit}`;
}
