import {
  countDependents,
  countRecipes,
  deleteRecipe,
  type Dependents,
  findRecipe,
  listRecipes,
  saveRecipe,
} from '@/data/recipes';
import type { Recipe, RecipeContent, RecipeSummary } from '@/lib/recipe/types';
import type { Services } from '@/services';

import type { Album } from './album';
import type { OpenBakes } from './openBakes';
import type { PagedQuery, Query, Storage } from './storage';

export interface RecipeBook {
  list(search: string): PagedQuery<RecipeSummary>;
  count(): Query<number>;
  one(id: string): Query<Recipe | null>;
  dependents(id: string): Query<Dependents>;
  /** Saves over `original`, or as a new recipe. Gives its id, or null if it couldn't be saved. */
  save(content: RecipeContent, original?: Recipe): Promise<string | null>;
  remove(id: string): Promise<boolean>;
}

interface Needs {
  services: Services;
  storage: Storage;
  bakes: OpenBakes;
  album: Album;
}

export function createRecipeBook({ services, storage, bakes, album }: Needs): RecipeBook {
  return {
    list: (search) =>
      storage.paged(['recipes', search], (sql, page) => listRecipes(sql, search, page)),
    count: () => storage.query(['recipeCount'], countRecipes),
    one: (id) => storage.query(['recipe', id], (sql) => findRecipe(sql, id)),
    dependents: (id) => storage.query(['dependents', id], (sql) => countDependents(sql, id)),

    async save(content, original) {
      const now = services.clock.now();
      const recipe: Recipe = {
        ...content,
        id: original?.id ?? services.newId(),
        createdAt: original?.createdAt ?? now,
        updatedAt: now,
      };
      const saved = await storage.save((sql) => saveRecipe(sql, recipe, services.newId));
      return saved ? recipe.id : null;
    },

    remove: (id) =>
      bakes
        .close(
          (bake) => bake.recipeId === id,
          (sql) => deleteRecipe(sql, id),
        )
        .finally(album.sweep),
  };
}
