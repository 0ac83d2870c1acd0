import { sum } from '../numbers';

export const MIXING_METHODS = ['stirred', 'hand', 'mixer'] as const;
export type MixingMethod = (typeof MIXING_METHODS)[number];

/** The warmth that mixing adds: about 5 °F by hand and 20 °F in a stand mixer. */
const FRICTION_C: Record<MixingMethod, number> = { stirred: 0, hand: 5 / 1.8, mixer: 20 / 1.8 };

/** Colder water is ice, and hotter water harms the starter. */
export const USABLE_WATER_C = { min: 1, max: 50 };
export const KITCHEN_C = { min: -25, max: 50 };

export interface Kitchen {
  dough: number;
  flour: number;
  room: number;
  starter: number | null;
  mixing: MixingMethod;
}

/** The water that brings a dough to the wanted temperature. All in °C. */
export function waterTemperature({ dough, flour, room, starter, mixing }: Kitchen): number {
  const others = starter === null ? [flour, room] : [flour, room, starter];
  return (others.length + 1) * dough - sum(others) - FRICTION_C[mixing];
}
