/** What a backup may hold. A file from outside is held to the same limits as the editor. */
import * as z from 'zod';

import { isSound } from '@/lib/bake/sound';
import { BAKE_STATES, STEP_STATES } from '@/lib/bake/types';
import { photoFileName } from '@/lib/log/photos';
import { CRUMB_TAGS, type StoredBake } from '@/lib/log/types';
import { PLAN_MODES } from '@/lib/planning/plan';
import { type Bounds, LIMITS } from '@/lib/recipe/limits';
import { INGREDIENT_KINDS, type Recipe, REST_PLACES, STEP_TYPES } from '@/lib/recipe/types';
import type { Settings } from '@/lib/settings';

const within = ({ min, max }: Bounds): z.ZodNumber => z.number().min(min).max(max);

/** Ids end up in routes and file names, so they can hold no dot or slash. */
const id = z.string().regex(/^[\w-]{1,64}$/);
const time = z.int().min(0).max(Date.UTC(9999, 0));
const name = z.string().refine((text) => text !== '' && [...text].length <= LIMITS.nameLength);
const notes = z.string().max(LIMITS.notesLength);
const minutes = within(LIMITS.stepMinutes).int();
const type = z.enum(STEP_TYPES);

const ingredient = z.object({ name, grams: within(LIMITS.grams), kind: z.enum(INGREDIENT_KINDS) });

const step = z.object({
  title: name,
  durationMin: minutes,
  type,
  place: z.enum(REST_PLACES).optional(),
  note: notes,
  shortestMin: minutes.optional(),
  longestMin: minutes.optional(),
});

const content = z.object({
  name,
  notes,
  starterHydration: within(LIMITS.starterHydration),
  loaves: within(LIMITS.loaves).int(),
  writtenForC: within(LIMITS.doughCelsius),
  ingredients: z.array(ingredient).max(LIMITS.ingredients),
  steps: z.array(step).max(LIMITS.steps),
});

export const recipesSchema: z.ZodType<Recipe[]> = z.array(
  content.extend({ id, createdAt: time, updatedAt: time }),
);

const bakeStep = z.object({
  id,
  position: z.int(),
  title: name,
  type,
  durationMin: z.int().positive(),
  plannedStart: time,
  plannedEnd: time,
  actualEnd: time.nullable(),
  state: z.enum(STEP_STATES),
});

const bake = z
  .object({
    id,
    recipeId: id,
    recipeSnapshot: content.extend({
      steps: z.array(step.extend({ unfittedMin: minutes.optional() })).max(LIMITS.steps),
    }),
    mode: z.enum(PLAN_MODES),
    anchorTime: time,
    startTime: time,
    state: z.enum(BAKE_STATES),
    pausedAt: time.nullable(),
    pausedMs: z.int().min(0),
    hydration: z.number().nullable(),
    doughTempC: within(LIMITS.doughCelsius).nullable(),
    steps: z.array(bakeStep),
  })
  .refine(isSound);

const log = z.object({
  finishedAt: time,
  isWaiting: z.boolean(),
  rating: z.int().min(1).max(5).nullable(),
  tags: z.array(z.enum(CRUMB_TAGS)),
  notes,
});

const photo = z
  .object({
    id,
    fileUri: z.string(),
    takenAt: time,
    width: z.int().positive(),
    height: z.int().positive(),
  })
  .refine((stored) => stored.fileUri === photoFileName(stored.id));

export const bakesSchema: z.ZodType<StoredBake[]> = z.array(
  z
    .object({ bake, log: log.nullable(), photos: z.array(photo) })
    .refine((stored) => (stored.bake.state === 'finished') === (stored.log !== null)),
);

const clock = z.iso.time({ precision: -1 });
const busyWindow = z.object({
  from: clock,
  to: clock,
  days: z.array(z.int().min(1).max(7)).max(7),
});

export const settingsSchema: z.ZodType<Settings> = z.object({
  units: z.enum(['g', 'oz']),
  clock24: z.boolean().nullable(),
  notifyStepStart: z.boolean(),
  notifyWarning: z.boolean(),
  temperatureUnit: z.enum(['C', 'F']),
  sleep: busyWindow,
  away: z.array(busyWindow),
});
