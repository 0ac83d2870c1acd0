import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { t } from '@/i18n';
import { hydrationPercent, isEnriched } from '@/lib/formula/hydration';
import { writeDuration, writePercent } from '@/lib/input/write';
import { totalMinutes } from '@/lib/recipe/recipe';
import type { Recipe } from '@/lib/recipe/types';
import { Button, SmallButton } from '@/ui/Button';
import { Callout } from '@/ui/Callout';
import { Row } from '@/ui/layout';
import { Scroll } from '@/ui/Scroll';
import { Text } from '@/ui/Text';
import { Tile } from '@/ui/Tile';

import { IngredientList } from './IngredientList';
import { Notes } from './Notes';
import { StepList } from './StepList';
import { Screen } from '../frame/Screen';

export function RecipeDetail({ recipe }: { recipe: Recipe }): ReactNode {
  const { id, ingredients, starterHydration, steps } = recipe;
  const edit = (): void => router.push(`/recipe/${id}/edit`);

  return (
    <Screen
      action={
        <Button look="plain" height="target" icon="edit" label={t('common.edit')} onPress={edit} />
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
        <Text role="heading" variant="screenTitle" maxFontSizeMultiplier={1.2}>
          {recipe.name}
        </Text>
        <Row wrap>
          <Tile
            label={t('recipe.hydration')}
            value={writePercent(hydrationPercent(ingredients, starterHydration))}
          />
          <Tile label={t('recipe.totalTime')} value={writeDuration(totalMinutes(steps))} />
          <Tile label={t('recipe.steps')} value={String(steps.length)} />
        </Row>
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
        <IngredientList recipe={recipe} />
        {isEnriched(ingredients, starterHydration) && (
          <Callout
            icon="info"
            title={t('recipe.enriched.title')}
            body={t('recipe.enriched.body')}
          />
        )}
        {steps.length > 0 ? (
          <StepList steps={steps} />
        ) : (
          <Callout
            icon="info"
            title={t('recipe.needsStep')}
            actions={[{ label: t('recipe.addSteps'), onPress: edit }]}
          />
        )}
        <Notes text={recipe.notes} />
      </Scroll>
    </Screen>
  );
}
