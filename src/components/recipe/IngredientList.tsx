import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { shareOfFlour } from '@/lib/formula/percentages';
import { writePercent } from '@/lib/input/write';
import type { RecipeContent } from '@/lib/recipe/types';
import { Card } from '@/ui/Card';
import { Column, Row, Section } from '@/ui/layout';
import { Text } from '@/ui/Text';

export function IngredientList({ recipe }: { recipe: RecipeContent }): ReactNode {
  const format = useFormat();
  if (recipe.ingredients.length === 0) return null;
  return (
    <Section
      title={t('recipe.ingredientsFor', { loaves: t('common.loaves', { count: recipe.loaves }) })}
    >
      <Card>
        {recipe.ingredients.map(({ name, grams, kind }, index) => (
          <Row key={index} accessible align="baseline">
            <Text variant="figureSmall" color="crustText" style={styles.weight}>
              {format.weight(grams)}
            </Text>
            <Column gap="none" grow>
              <Text>{name}</Text>
              {kind === 'starter' && (
                <Text variant="caption" color="muted">
                  {t('recipe.atHydration', { percent: writePercent(recipe.starterHydration) })}
                </Text>
              )}
            </Column>
            <Text variant="figureSmall" color="muted">
              {writePercent(shareOfFlour(grams, recipe.ingredients))}
            </Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  weight: { minWidth: 68 },
});
