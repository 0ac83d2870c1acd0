/** Finds the number of loaves and the dough temperature, where a recipe states them. */
import { inFigures } from './times';
import type { Draft } from '../draft/draft';
import { readLoaves } from '../input/loaves';
import { readTemperature, type TemperatureUnit, writeTemperature } from '../input/temperature';
import { LIMITS } from '../recipe/limits';

const LOAVES =
  /(?:^|\(|\b(?:makes|yields?|servings?|for):? )(\d+) (?:[a-z]+ )?(?:loaf|loaves|boules?|batards?|baguettes?)\b/m;
const DOUGH_TEMPERATURE =
  /\b(?:dough temp(?:erature)?|ddt|fdt)(?:[ :)]|of|is){1,4}([\d.]{2,5} ?°? ?[cf])\b/;

/** In the baker's unit, unless rounding it there would change it. */
export function exactTemperature(celsius: number, unit: TemperatureUnit): string {
  const text = writeTemperature(celsius, unit);
  const isExact = readTemperature(text, unit, LIMITS.doughCelsius) === celsius;
  return isExact ? text : writeTemperature(celsius, 'C', 2);
}

export function statedDetails(notes: string[], unit: TemperatureUnit): Partial<Draft> {
  const figures = notes.map(inFigures).join('\n');
  const loaves = readLoaves(LOAVES.exec(figures)?.[1] ?? '');
  const celsius = readTemperature(
    DOUGH_TEMPERATURE.exec(figures)?.[1] ?? '',
    unit,
    LIMITS.doughCelsius,
  );
  return {
    ...(loaves !== null && { loaves: String(loaves) }),
    ...(celsius !== null && { writtenFor: exactTemperature(celsius, unit) }),
  };
}
