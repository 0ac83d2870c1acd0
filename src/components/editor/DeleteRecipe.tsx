import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { useApp } from '@/hooks/useApp';
import { t } from '@/i18n';
import type { Recipe } from '@/lib/recipe/types';
import { Button } from '@/ui/Button';
import { Confirm } from '@/ui/Dialog';

export interface DeleteRecipeProps {
  recipe: Recipe;
  onDeleted: () => void;
}

export function DeleteRecipe({ recipe, onDeleted }: DeleteRecipeProps): ReactNode {
  const { recipes } = useApp();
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
        <Confirm
          title={t('editor.delete.title', { name: recipe.name })}
          body={
            lost.bakes === 0
              ? t('common.cannotUndo')
              : t('editor.delete.withBakes', {
                  bakes: t('common.bakes', { count: lost.bakes }),
                  photos: t('common.photos', { count: lost.photos }),
                })
          }
          confirmLabel={t('common.delete')}
          dismissLabel={t('common.keepIt')}
          onConfirm={remove}
          onDismiss={() => setAsking(false)}
        />
      )}
    </>
  );
}
