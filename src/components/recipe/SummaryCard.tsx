import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { writeDuration, writePercent } from '@/lib/input/write';
import type { RecipeSummary } from '@/lib/recipe/types';
import { ListCard } from '@/ui/Card';
import { Figure } from '@/ui/Figure';
import { Row } from '@/ui/layout';
import { Pill } from '@/ui/Pill';
import { Text } from '@/ui/Text';

const STRIPS = ['mint', 'honey', 'crust'] as const;

export const SummaryCard = memo(function SummaryCard(recipe: RecipeSummary): ReactNode {
  const format = useFormat();
  const { id, name, totalMin, hydration, lastBakedAt } = recipe;
  // The strip only helps the eye to find a card again, so any steady choice will do.
  const strip = STRIPS[name.length % STRIPS.length] ?? 'mint';
  return (
    <ListCard strip={strip} onPress={() => router.push(`/recipe/${id}`)}>
      <Text variant="cardTitle">{name}</Text>
      <Row gap="md" wrap>
        <Figure value={writeDuration(totalMin)} word={t('recipes.inAll')} />
        <Figure value={writePercent(hydration)} word={t('recipes.hydration')} />
      </Row>
      <Row>
        <Pill
          label={
            lastBakedAt === null
              ? t('recipes.neverBaked')
              : t('recipes.lastBaked', { date: format.date(lastBakedAt) })
          }
        />
      </Row>
    </ListCard>
  );
});
