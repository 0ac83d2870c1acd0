import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useApp } from '@/hooks/useApp';
import { t } from '@/i18n';
import { type Batch, scaled } from '@/lib/formula/batch';
import { hydrationPercent } from '@/lib/formula/hydration';
import { doughWeight, hydrationWithoutStarter } from '@/lib/formula/percentages';
import { writeDuration, writePercent } from '@/lib/input/write';
import { contentOf, totalMinutes } from '@/lib/recipe/recipe';
import type { Recipe, RecipeContent } from '@/lib/recipe/types';
import type { RecipeInUse } from '@/state/recipeBook';
import { BelowTheFold } from '@/ui/BelowTheFold';
import { Button, IconButton, SmallButton } from '@/ui/Button';
import { Callout } from '@/ui/Callout';
import { FieldNote } from '@/ui/Field';
import { Column, Row } from '@/ui/layout';
import { Scroll } from '@/ui/Scroll';
import { Text } from '@/ui/Text';
import { Tile } from '@/ui/Tile';

import { BatchBlock } from './BatchBlock';
import { FormulaFigures } from './FormulaFigures';
import { IngredientList } from './IngredientList';
import { Notes } from './Notes';
import { StepList } from './StepList';
import { Screen } from '../frame/Screen';

export function RecipeDetail({ recipe, batch: remembered }: RecipeInUse): ReactNode {
  const { recipes } = useApp();
  const { id, steps } = recipe;
  // A batch shows at once, ahead of the write that remembers it, until the recipe is next edited.
  const [chosen, setChosen] = useState<{ batch: Batch; of: Recipe } | null>(null);
  const batch = chosen?.of === recipe ? chosen.batch : remembered;
  const toMake = scaled(contentOf(recipe), batch);
  const edit = (): void => router.push(`/recipe/${id}/edit`);

  async function scale(changed: Batch): Promise<void> {
    setChosen({ batch: changed, of: recipe });
    if (!(await recipes.rememberBatch(id, changed))) setChosen(null);
  }

  return (
    <Screen
      action={
        <>
          <IconButton
            icon="share"
            label={t('recipe.share')}
            onPress={() => recipes.share(toMake)}
          />
          <Button
            look="plain"
            height="target"
            icon="edit"
            label={t('common.edit')}
            onPress={edit}
          />
        </>
      }
      footer={
        <Button
          icon="calendar"
          label={t('recipe.schedule')}
          disabled={steps.length === 0}
          onPress={() => router.push(`/recipe/${id}/schedule`)}
        />
      }
    >
      <Scroll>
        <Text role="heading" variant="screenTitle">
          {recipe.name}
        </Text>
        <Headlines recipe={recipe} />
        <Row wrap>
          <SmallButton
            icon="history"
            label={t('history.title')}
            onPress={() => router.push(`/history?recipeId=${id}`)}
          />
          <SmallButton
            icon="copy"
            label={t('recipe.duplicate')}
            onPress={() => router.push(`/recipe/${id}/duplicate`)}
          />
        </Row>
        {doughWeight(recipe.ingredients) > 0 && (
          <BatchBlock recipe={recipe} batch={batch} onChange={scale} />
        )}
        <IngredientList recipe={toMake} />
        {recipe.ingredients.length > 0 && <FormulaFigures recipe={toMake} />}
        <BelowTheFold>
          {steps.length > 0 ? (
            <StepList recipe={recipe} />
          ) : (
            <Callout
              icon="info"
              title={t('recipe.needsStep')}
              actions={[{ label: t('recipe.addSteps'), onPress: edit }]}
            />
          )}
          <Notes text={recipe.notes} />
        </BelowTheFold>
      </Scroll>
    </Screen>
  );
}

function Headlines({
  recipe: { ingredients, starterHydration, steps },
}: {
  recipe: RecipeContent;
}): ReactNode {
  const hydration = hydrationPercent(ingredients, starterHydration);
  const withoutStarter = hydrationWithoutStarter(ingredients) ?? hydration;
  return (
    <Column gap="xs">
      <Row wrap>
        <Tile label={t('recipe.hydration')} value={writePercent(hydration)} />
        <Tile label={t('recipe.totalTime')} value={writeDuration(totalMinutes(steps))} />
        <Tile label={t('recipe.steps')} value={String(steps.length)} />
      </Row>
      {withoutStarter !== hydration && (
        <FieldNote
          hint={t('recipe.figures.withoutStarter', { percent: writePercent(withoutStarter) })}
        />
      )}
    </Column>
  );
}
