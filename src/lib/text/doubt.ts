export type DoubtReason =
  | 'noWeight'
  | 'unclearWeight'
  | 'unclearKind'
  | 'notInDough'
  | 'levainPart'
  | 'countedTwice'
  | 'notListed'
  | 'starterHydration'
  | 'noTime'
  | 'severalTimes'
  | 'repeats'
  | 'unclearTime'
  | 'openEnded'
  | 'unclearType'
  | 'unclearPlace'
  | 'maybeNotStep';

/** A pasted line that was less than clear. The baker settles it before the recipe can be saved. */
export interface Doubt {
  reason: DoubtReason;
  /** The line as it was pasted. */
  line: string;
}

/** A row shows one doubt, so the first that it is given stays. */
export function withDoubt<Row extends { doubt?: Doubt }>(
  row: Row,
  reason: DoubtReason | undefined,
  line: string,
): Row {
  return reason && !row.doubt ? { ...row, doubt: { reason, line } } : row;
}
