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

export interface LoafCardProps extends Pick<RecipeSummary, 'name' | 'totalMin' | 'hydration'> {
  onPress: () => unknown;
  children: ReactNode;
}

export function LoafCard({
  name,
  totalMin,
  hydration,
  onPress,
  children,
}: LoafCardProps): ReactNode {
  // The strip only helps the eye to find a card again, so any steady choice will do.
  const strip = STRIPS[name.length % STRIPS.length] ?? 'mint';
  return (
    <ListCard strip={strip} onPress={onPress}>
      <Text variant="cardTitle">{name}</Text>
      <Row gap="md" wrap>
        <Figure value={writeDuration(totalMin)} word={t('recipes.inAll')} />
        <Figure value={writePercent(hydration)} word={t('recipes.hydration')} />
      </Row>
      {children}
    </ListCard>
  );
}

export interface SummaryCardProps extends RecipeSummary {
  onOpen: (id: string) => void;
}

export const SummaryCard = memo(function SummaryCard({
  id,
  lastBakedAt,
  onOpen,
  ...recipe
}: SummaryCardProps): ReactNode {
  const format = useFormat();
  return (
    <LoafCard {...recipe} onPress={() => onOpen(id)}>
      <Row>
        <Pill
          label={
            lastBakedAt === null
              ? t('recipes.neverBaked')
              : t('recipes.lastBaked', { date: format.date(lastBakedAt) })
          }
        />
      </Row>
    </LoafCard>
  );
});
