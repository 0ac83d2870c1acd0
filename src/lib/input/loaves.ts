import { tidy } from './number';
import { isWithin, LIMITS } from '../recipe/limits';

export function readLoaves(text: string): number | null {
  const loaves = Number(/^(\d+)(?: ?loaf| ?loaves)?$/.exec(tidy(text))?.[1]);
  return isWithin(loaves, LIMITS.loaves) ? loaves : null;
}
