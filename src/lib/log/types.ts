import type { Bake } from '../bake/types';

export const CRUMB_TAGS = [
  'open',
  'even',
  'dense',
  'gummy',
  'underproofed',
  'overproofed',
] as const;
export type CrumbTag = (typeof CRUMB_TAGS)[number];

/** What the baker says of a finished bake. */
export interface Verdict {
  rating: number | null;
  tags: CrumbTag[];
  notes: string;
}

export interface BakeLog extends Verdict {
  finishedAt: number;
  /** On Active bakes as "Ready to log". */
  isWaiting: boolean;
}

export interface Photo {
  id: string;
  /** A name in the photo folder. The folder's own path changes when iOS updates the app. */
  fileUri: string;
  takenAt: number;
  width: number;
  height: number;
}

/** A bake with all that is stored about it. */
export interface StoredBake {
  bake: Bake;
  log: BakeLog | null;
  photos: Photo[];
}

/** A finished bake. */
export interface BakeRecord extends StoredBake {
  log: BakeLog;
}

export interface HistoryEntry extends BakeLog {
  bakeId: string;
  name: string;
  hydration: number | null;
  /** The file of its latest photo, which is the likeliest to show the loaf cut. */
  cover: string | null;
}
