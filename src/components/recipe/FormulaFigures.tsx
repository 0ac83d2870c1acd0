import type { ReactNode } from 'react';

import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { weighable } from '@/lib/formula/batch';
import { isEnriched } from '@/lib/formula/hydration';
import { doughWeight, overallShares } from '@/lib/formula/percentages';
import { writePercent } from '@/lib/input/write';
import type { RecipeContent } from '@/lib/recipe/types';
import { Callout } from '@/ui/Callout';
import { FieldNote } from '@/ui/Field';
import { Column, Row } from '@/ui/layout';
import { Tile } from '@/ui/Tile';

export function FormulaFigures({
  recipe: { ingredients, starterHydration },
}: {
  recipe: RecipeContent;
}): ReactNode {
  const format = useFormat();
  const { salt, prefermented } = overallShares(ingredients, starterHydration);
  return (
    <Column gap="sm">
      <Row wrap>
        <Tile
          small
          label={t('recipe.figures.dough')}
          value={format.weight(weighable(doughWeight(ingredients)))}
        />
        <Tile small label={t('recipe.kind.salt')} value={writePercent(salt)} />
        <Tile small label={t('recipe.figures.prefermented')} value={writePercent(prefermented)} />
      </Row>
      <FieldNote hint={t('recipe.figures.basis')} />
      {isEnriched(ingredients, starterHydration) && <EnrichedNote />}
    </Column>
  );
}

export function EnrichedNote(): ReactNode {
  return (
    <Callout icon="info" title={t('recipe.enriched.title')} body={t('recipe.enriched.body')} />
  );
}
