import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { useApp } from '@/hooks/useApp';
import { useOpenBakes } from '@/hooks/useOpenBakes';
import { t } from '@/i18n';
import { isActive } from '@/lib/bake/progress';
import type { Recipe } from '@/lib/recipe/types';
import { Button } from '@/ui/Button';
import { ConfirmDelete } from '@/ui/Dialog';

export interface DeleteRecipeProps {
  recipe: Recipe;
  onDeleted: () => void;
}

function warningOf(lost: { bakes: number; photos: number }, isBaking: boolean): string {
  if (lost.bakes === 0) return t('common.cannotUndo');
  const losses = t('editor.delete.withBakes', {
    bakes: t('common.bakes', { count: lost.bakes }),
    photos: t('common.photos', { count: lost.photos }),
  });
  return isBaking ? `${t('editor.delete.whileBaking')} ${losses}` : losses;
}

export function DeleteRecipe({ recipe, onDeleted }: DeleteRecipeProps): ReactNode {
  const { recipes } = useApp();
  const isBaking = useOpenBakes().some((bake) => bake.recipeId === recipe.id && isActive(bake));
  const [isAsking, setAsking] = useState(false);
  const { data: lost } = useQuery({
    ...recipes.dependents(recipe.id),
    enabled: isAsking,
    throwOnError: true,
  });

  async function remove(): Promise<void> {
    if (await recipes.remove(recipe.id)) onDeleted();
  }

  return (
    <>
      <Button
        look="danger"
        icon="remove"
        label={t('editor.delete.open')}
        onPress={() => setAsking(true)}
      />
      {isAsking && lost && (
        <ConfirmDelete
          title={t('editor.delete.title', { name: recipe.name })}
          body={warningOf(lost, isBaking)}
          onConfirm={remove}
          onDismiss={() => setAsking(false)}
        />
      )}
    </>
  );
}
