import { hydrationPercent } from '@/lib/formula/hydration';
import { totalMinutes } from '@/lib/recipe/recipe';
import type { Ingredient, Recipe, RecipeSummary, RestPlace, Step } from '@/lib/recipe/types';
import { searchable } from '@/lib/search';
import type { Sql } from '@/services/sql';

import { matching, type Page, putRows } from './rows';

interface StepRow extends Pick<Step, 'title' | 'durationMin' | 'type' | 'note'> {
  place: RestPlace | null;
  shortestMin: number | null;
  longestMin: number | null;
}

export async function saveRecipe(sql: Sql, recipe: Recipe, newId: () => string): Promise<void> {
  const { ingredients, steps, ...fields } = recipe;
  const childRows = <Item>(items: Item[]): (Item & Record<string, string | number>)[] =>
    items.map((item, position) => ({ ...item, id: newId(), recipeId: recipe.id, position }));

  await putRows(sql, 'recipe', [
    {
      ...fields,
      // Worked out here once, so that the list reads a single table.
      totalMin: totalMinutes(steps),
      hydration: hydrationPercent(ingredients, recipe.starterHydration),
      searchText: searchable(recipe.name),
    },
  ]);

  await sql.run('DELETE FROM ingredient WHERE recipeId = ?', [recipe.id]);
  await sql.run('DELETE FROM step WHERE recipeId = ?', [recipe.id]);
  await putRows(sql, 'ingredient', childRows(ingredients));
  await putRows(sql, 'step', childRows(steps.map(toStepRow)));
}

export async function findRecipe(sql: Sql, id: string): Promise<Recipe | null> {
  const [fields] = await sql.all<Omit<Recipe, 'ingredients' | 'steps'>>(
    `SELECT id, name, notes, starterHydration, loaves, writtenForC, createdAt, updatedAt
     FROM recipe WHERE id = ?`,
    [id],
  );
  if (!fields) return null;
  const ingredients = await sql.all<Ingredient>(
    'SELECT name, grams, kind FROM ingredient WHERE recipeId = ? ORDER BY position',
    [id],
  );
  const steps = await sql.all<StepRow>(
    `SELECT title, durationMin, type, place, note, shortestMin, longestMin
     FROM step WHERE recipeId = ? ORDER BY position`,
    [id],
  );
  return { ...fields, ingredients, steps: steps.map(fromStepRow) };
}

/** The most recently changed come first. */
export function listRecipes(sql: Sql, search: string, page: Page): Promise<RecipeSummary[]> {
  const { condition, values } = matching(search);
  return sql.all<RecipeSummary>(
    `SELECT id, name, totalMin, hydration,
       (SELECT max(finishedAt) FROM bakeLog WHERE recipeId = recipe.id) AS lastBakedAt
     FROM recipe WHERE ${condition} ORDER BY updatedAt DESC, id LIMIT ? OFFSET ?`,
    [...values, page.limit, page.offset],
  );
}

export async function countRecipes(sql: Sql): Promise<number> {
  const [row] = await sql.all<{ count: number }>('SELECT count(*) AS count FROM recipe');
  return row?.count ?? 0;
}

export interface Dependents {
  bakes: number;
  photos: number;
}

/** What would be deleted along with a recipe. */
export async function countDependents(sql: Sql, recipeId: string): Promise<Dependents> {
  const [row] = await sql.all<Dependents>(
    `SELECT count(DISTINCT bake.id) AS bakes, count(photo.id) AS photos
     FROM bake LEFT JOIN photo ON photo.bakeId = bake.id
     WHERE recipeId = ? AND state <> 'cancelled'`,
    [recipeId],
  );
  return row ?? { bakes: 0, photos: 0 };
}

export function deleteRecipe(sql: Sql, id: string): Promise<void> {
  return sql.run('DELETE FROM recipe WHERE id = ?', [id]);
}

function toStepRow({ place, shortestMin, longestMin, ...step }: Step): StepRow {
  return {
    ...step,
    place: place ?? null,
    shortestMin: shortestMin ?? null,
    longestMin: longestMin ?? null,
  };
}

function fromStepRow({ place, shortestMin, longestMin, ...step }: StepRow): Step {
  return {
    ...step,
    place: place ?? undefined,
    shortestMin: shortestMin ?? undefined,
    longestMin: longestMin ?? undefined,
  };
}
