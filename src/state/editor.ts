import { createStore, type StoreApi } from 'zustand';

import { t } from '@/i18n';
import {
  blankIngredient,
  blankStep,
  type Draft,
  type IngredientLine,
  openDoubt,
  stepLine,
  type StepLine,
  type Units,
  withTidyDuration,
  withTidyWeight,
} from '@/lib/draft/draft';
import { type DraftReading, readDraft, type ReadOptions } from '@/lib/draft/read';
import { LIMITS } from '@/lib/recipe/limits';
import type { Step } from '@/lib/recipe/types';

import type { Messages } from './messages';

export interface EditorState {
  draft: Draft;
  /** Empty fields are pointed out only once the baker has tried to save. */
  hasTriedSaving: boolean;
  /** The line whose further options are showing. */
  openKey: string | null;
  /** A line that is to take the cursor. */
  cursorKey: string | null;
}

/** One recipe being written. Each row watches only its own line, so a keystroke redraws one row. */
export interface Editor {
  store: StoreApi<EditorState>;
  options: ReadOptions;
  hasChanges(state: EditorState): boolean;
  change(changes: Partial<Draft>): void;
  changeIngredient(key: string, changes: Partial<IngredientLine>): void;
  changeStep(key: string, changes: Partial<StepLine>): void;
  /** Rewrites a line's amount as it was understood. */
  tidy(key: string): void;
  settleDoubt(key: string): void;
  addIngredient(): void;
  addStep(index: number): void;
  insertSteps(index: number, steps: Step[]): void;
  moveStep(from: number, to: number): void;
  remove(key: string): void;
  showOptions(key: string | null): void;
  /** The return key: on to the next line, or to a new step after the last. */
  moveCursorPast(key: string): void;
  /** The line has the cursor now, and shouldn't take it again when it scrolls back into view. */
  settleCursor(): void;
  submit(): DraftReading;
}

export function createEditor(initial: Draft, units: Units, messages: Messages): Editor {
  const store = createStore<EditorState>(() => ({
    draft: initial,
    hasTriedSaving: false,
    openKey: null,
    cursorKey: null,
  }));
  const options: ReadOptions = { ...units, nameOfKind: (kind) => t(`recipe.kind.${kind}`) };
  const asOpened = JSON.stringify(initial);
  const draft = (): Draft => store.getState().draft;

  function change(changes: Partial<Draft>): void {
    store.setState({ draft: { ...draft(), ...changes } });
  }

  function insertLines(index: number, lines: StepLine[]): void {
    const steps = [...draft().steps];
    steps.splice(index, 0, ...lines);
    if (steps.length > LIMITS.steps)
      return messages.show(t('editor.tooManySteps', { most: LIMITS.steps }));
    change({ steps });
    store.setState({ openKey: null });
  }

  function addStep(index: number): void {
    const line = blankStep();
    insertLines(index, [line]);
    store.setState({ cursorKey: line.key });
  }

  function addIngredient(): void {
    if (draft().ingredients.length >= LIMITS.ingredients) {
      return messages.show(t('editor.tooManyIngredients', { most: LIMITS.ingredients }));
    }
    const line = blankIngredient('other');
    change({ ingredients: [...draft().ingredients, line] });
    store.setState({ cursorKey: line.key });
  }

  return {
    store,
    options,
    hasChanges: (state) => JSON.stringify(state.draft) !== asOpened,
    change,
    changeIngredient: (key, changes) =>
      change({ ingredients: updated(draft().ingredients, key, () => changes) }),
    changeStep: (key, changes) => change({ steps: updated(draft().steps, key, () => changes) }),
    tidy: (key) =>
      change({
        ingredients: updated(draft().ingredients, key, (line) => ({
          ...withTidyWeight(line, options.units),
          doubt: openDoubt(line),
        })),
        steps: updated(draft().steps, key, (line) => ({
          ...withTidyDuration(line),
          doubt: openDoubt(line),
        })),
      }),
    settleDoubt: (key) =>
      change({
        ingredients: updated(draft().ingredients, key, () => ({ doubt: undefined })),
        steps: updated(draft().steps, key, () => ({ doubt: undefined })),
      }),
    addIngredient,
    addStep,
    insertSteps: (index, steps) => insertLines(index, steps.map(stepLine)),
    moveStep(from, to) {
      const steps = [...draft().steps];
      steps.splice(to, 0, ...steps.splice(from, 1));
      change({ steps });
    },
    remove: (key) =>
      change({
        ingredients: draft().ingredients.filter((line) => line.key !== key),
        steps: draft().steps.filter((line) => line.key !== key),
      }),
    showOptions: (openKey) => store.setState({ openKey }),
    moveCursorPast(key) {
      const lines = [...draft().ingredients, ...draft().steps];
      const next = lines[lines.findIndex((line) => line.key === key) + 1];
      if (next) store.setState({ cursorKey: next.key });
      else addStep(draft().steps.length);
    },
    settleCursor: () => store.setState({ cursorKey: null }),
    submit() {
      store.setState({ hasTriedSaving: true });
      return readDraft(draft(), options);
    },
  };
}

/** Gives back the same list if the line isn't in it, so that its rows aren't redrawn. */
function updated<Line extends { key: string }>(
  lines: Line[],
  key: string,
  changesTo: (line: Line) => Partial<NoInfer<Line>>,
): Line[] {
  if (!lines.some((line) => line.key === key)) return lines;
  return lines.map((line) => (line.key === key ? { ...line, ...changesTo(line) } : line));
}
