import { createStore, type StoreApi } from 'zustand';

import { t } from '@/i18n';
import {
  blankIngredient,
  blankStep,
  type Draft,
  type IngredientLine,
  stepLine,
  type StepLine,
  withTidyDuration,
  withTidyWeight,
} from '@/lib/draft/draft';
import { type DraftReading, readDraft, type ReadOptions } from '@/lib/draft/read';
import type { WeightUnit } from '@/lib/input/weight';
import type { Step } from '@/lib/recipe/types';

export interface EditorState {
  draft: Draft;
  /** Empty fields are pointed out only once the baker has tried to save. */
  hasTriedSaving: boolean;
  /** The line whose further options are showing. */
  openKey: string | null;
  /** The line just added, which takes the cursor. */
  newKey: string | null;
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
  addIngredient(): void;
  addStep(): void;
  appendSteps(steps: Step[]): void;
  moveStep(from: number, to: number): void;
  remove(key: string): void;
  showOptions(key: string | null): void;
  /** The new line has the cursor, and shouldn't take it again when it scrolls back into view. */
  settleCursor(): void;
  submit(): DraftReading;
}

export function createEditor(initial: Draft, unit: WeightUnit): Editor {
  const store = createStore<EditorState>(() => ({
    draft: initial,
    hasTriedSaving: false,
    openKey: null,
    newKey: null,
  }));
  const options: ReadOptions = { unit, nameOfKind: (kind) => t(`recipe.kind.${kind}`) };
  const asOpened = JSON.stringify(initial);
  const draft = (): Draft => store.getState().draft;

  function change(changes: Partial<Draft>, newKey: string | null = null): void {
    store.setState({ draft: { ...draft(), ...changes }, newKey });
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
        ingredients: updated(draft().ingredients, key, (line) => withTidyWeight(line, unit)),
        steps: updated(draft().steps, key, withTidyDuration),
      }),
    addIngredient() {
      const line = blankIngredient('other');
      change({ ingredients: [...draft().ingredients, line] }, line.key);
    },
    addStep() {
      const line = blankStep();
      change({ steps: [...draft().steps, line] }, line.key);
    },
    appendSteps: (steps) => change({ steps: [...draft().steps, ...steps.map(stepLine)] }),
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
    settleCursor: () => store.setState({ newKey: null }),
    submit() {
      store.setState({ hasTriedSaving: true });
      return readDraft(draft(), options);
    },
  };
}

function updated<Line extends { key: string }>(
  lines: Line[],
  key: string,
  changesTo: (line: Line) => Partial<NoInfer<Line>>,
): Line[] {
  return lines.map((line) => (line.key === key ? { ...line, ...changesTo(line) } : line));
}
