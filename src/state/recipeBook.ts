import { findLastPlan } from '@/data/bakes';
import { deleteBatch, findBatch, saveBatch } from '@/data/batches';
import { BUILT_IN_RECIPES } from '@/data/builtIn';
import {
  countDependents,
  countRecipes,
  deleteRecipe,
  type Dependents,
  findRecipe,
  listRecipes,
  saveRecipe,
} from '@/data/recipes';
import { causeOf } from '@/lib/errors';
import { asWritten, type Batch, makesTheSame } from '@/lib/formula/batch';
import { loosened } from '@/lib/planning/leeway';
import type { Anchor } from '@/lib/planning/plan';
import type { Recipe, RecipeContent, RecipeSummary } from '@/lib/recipe/types';
import { writeRecipeText } from '@/lib/text/share';
import type { Services } from '@/services';

import type { Album } from './album';
import type { Messages } from './messages';
import type { OpenBakes } from './openBakes';
import type { PagedQuery, Query, Storage } from './storage';

/** A recipe, with how the baker last scaled and planned it. */
export interface RecipeInUse {
  recipe: Recipe;
  batch: Batch;
  lastPlan: Anchor | null;
}

export interface RecipeBook {
  builtIn: RecipeContent[];
  list(search: string): PagedQuery<RecipeSummary>;
  count(): Query<number>;
  one(id: string): Query<RecipeInUse | null>;
  dependents(id: string): Query<Dependents>;
  /** Saves over `original`, or as a new recipe. Gives its id, or null if it couldn't be saved. */
  save(content: RecipeContent, original?: Recipe): Promise<string | null>;
  rememberBatch(id: string, batch: Batch): Promise<boolean>;
  /** Gives the longest rest some leeway. */
  loosen(recipe: Recipe): Promise<boolean>;
  share(recipe: RecipeContent): Promise<void>;
  remove(id: string): Promise<boolean>;
}

interface Needs {
  services: Services;
  storage: Storage;
  bakes: OpenBakes;
  album: Album;
  messages: Messages;
}

export function createRecipeBook({ services, storage, bakes, album, messages }: Needs): RecipeBook {
  return {
    builtIn: BUILT_IN_RECIPES,
    list: (search) =>
      storage.paged(['recipes', search], (sql, page) => listRecipes(sql, search, page)),
    count: () => storage.query(['recipeCount'], countRecipes),
    one: (id) =>
      storage.query(['recipe', id], async (sql) => {
        const recipe = await findRecipe(sql, id);
        if (!recipe) return null;
        const batch = (await findBatch(sql, id)) ?? asWritten(recipe);
        return { recipe, batch, lastPlan: await findLastPlan(sql, id) };
      }),
    dependents: (id) => storage.query(['dependents', id], (sql) => countDependents(sql, id)),

    async save(content, original) {
      const now = services.clock.now();
      const recipe: Recipe = {
        ...content,
        id: original?.id ?? services.newId(),
        createdAt: original?.createdAt ?? now,
        updatedAt: now,
      };
      const saved = await storage.save(async (sql) => {
        await saveRecipe(sql, recipe, services.newId);
        if (original && !makesTheSame(original, recipe)) await deleteBatch(sql, recipe.id);
      });
      return saved ? recipe.id : null;
    },

    rememberBatch: (id, batch) => storage.save((sql) => saveBatch(sql, id, batch)),
    loosen: (recipe) => storage.save((sql) => saveRecipe(sql, loosened(recipe), services.newId)),
    share: (recipe) =>
      services.documents
        .shareText(writeRecipeText(recipe))
        .catch((error) => messages.show(causeOf(error))),
    remove: (id) =>
      bakes
        .close(
          (bake) => bake.recipeId === id,
          (sql) => deleteRecipe(sql, id),
        )
        .finally(album.sweep),
  };
}
