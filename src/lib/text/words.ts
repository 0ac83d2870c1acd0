import { LIMITS } from '../recipe/limits';

export function wordCount(text: string): number {
  return text.match(/[a-z][^\s]*/gi)?.length ?? 0;
}

export function sentencesOf(text: string): string[] {
  return text.split(/(?<=[.!?])(?<!\b(?:approx|ca)\.) /i);
}

/** Gives text a capital, and cuts it at a word if it is too long for a name. */
export function asName(text: string): string {
  const letters = [...(text.charAt(0).toUpperCase() + text.slice(1))];
  if (letters.length <= LIMITS.nameLength) return letters.join('');
  const start = letters.slice(0, LIMITS.nameLength - 1).join('');
  return `${start.replace(/,? \S*$/, '')}…`;
}
