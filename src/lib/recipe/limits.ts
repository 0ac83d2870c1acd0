import { clamp } from '../numbers';

export const LIMITS = {
  nameLength: 60,
  notesLength: 5_000,
  ingredients: 100,
  steps: 200,
  grams: { min: 0, max: 100_000 },
  starterHydration: { min: 1, max: 500 },
  loaves: { min: 1, max: 999 },
  doughCelsius: { min: 10, max: 40 },
  stepMinutes: { min: 1, max: 4_320 },
} as const;

export interface Bounds {
  min: number;
  max: number;
}

export function isWithin(value: number, bounds: Bounds): boolean {
  return value >= bounds.min && value <= bounds.max;
}

/** The nearest length that a step can have. */
export function allowedLength(minutes: number): number {
  return clamp(minutes, LIMITS.stepMinutes.min, LIMITS.stepMinutes.max);
}
