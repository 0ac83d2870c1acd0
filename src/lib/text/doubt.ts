export type DoubtReason = 'unclear';

/** A pasted line that was less than clear. The baker settles it before the recipe can be saved. */
export interface Doubt {
  reason: DoubtReason;
  /** The line as it was pasted. */
  line: string;
}
