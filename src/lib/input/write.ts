/** Writes amounts for the baker to read. Each is in a form that the readers here accept. */
import { roundTo } from '../numbers';
import { GRAMS_IN_OUNCE, type WeightUnit } from './weight';
import type { Leeway } from '../recipe/types';

export function writeNumber(value: number, decimals = 0): string {
  const [whole = '', fraction] = String(roundTo(value, decimals)).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ',');
  return fraction ? `${grouped}.${fraction}` : grouped;
}

/** The smaller the amount, the more its decimals matter: 0.125 g of yeast, 10.5 g of salt. */
export function writeWeight(grams: number, unit: WeightUnit): string {
  const amount = unit === 'g' ? grams : grams / GRAMS_IN_OUNCE;
  if (amount < 1) return `${writeNumber(amount, 3)} ${unit}`;
  return `${writeNumber(amount, amount < 10 ? 2 : 1)} ${unit}`;
}

/** "45 min", "2 h", "14 h 30". */
export function writeDuration(minutes: number): string {
  const whole = Math.round(minutes);
  if (whole < 60) return `${whole} min`;
  const hours = `${Math.floor(whole / 60)} h`;
  return whole % 60 === 0 ? hours : `${hours} ${twoDigits(whole % 60)}`;
}

/** "8–24 h", "25–40 min", "30 min–1 h 30". */
export function writeLeeway({ shortestMin, longestMin }: Leeway): string {
  if (longestMin < 60) return `${shortestMin}–${longestMin} min`;
  if (shortestMin % 60 === 0 && longestMin % 60 === 0) {
    return `${shortestMin / 60}–${longestMin / 60} h`;
  }
  return `${writeDuration(shortestMin)}–${writeDuration(longestMin)}`;
}

export function writePercent(percent: number | null): string {
  return percent === null ? '—' : `${roundTo(percent, 1)}%`;
}

/** "4:05" or "11:59:30". It rounds up, so it shows zero only when the time is over. */
export function writeCountdown(milliseconds: number): string {
  const seconds = Math.max(0, Math.ceil(milliseconds / 1000));
  const hours = Math.floor(seconds / 3600);
  const minutes = Math.floor(seconds / 60) % 60;
  const ending = twoDigits(seconds % 60);
  return hours > 0 ? `${hours}:${twoDigits(minutes)}:${ending}` : `${minutes}:${ending}`;
}

function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
