import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import type { Product } from '@/services/billing';
import { corner, size } from '@/theme';
import { Column } from '@/ui/layout';
import { rowStyles } from '@/ui/RowLabel';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { usePalette } from '@/ui/usePalette';

export function trialLength({ count, unit }: NonNullable<Product['trial']>): string {
  return t(`plus.length.${unit}`, { count });
}

export interface PlanChoiceProps {
  plans: Product[];
  chosen: Product;
  onChoose: (plan: Product) => void;
}

/** The stores want the billed amount to be the most prominent thing about a plan. */
export function PlanChoice({ plans, chosen, onChoose }: PlanChoiceProps): ReactNode {
  const palette = usePalette();
  return (
    <Column gap="sm" role="radiogroup" aria-label={t('plus.plans')}>
      {plans.map((plan) => {
        const isChosen = plan.id === chosen.id;
        return (
          <Touchable
            key={plan.id}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChoose(plan)}
            style={[
              rowStyles.row,
              styles.plan,
              { backgroundColor: palette.card, borderColor: isChosen ? palette.fig : palette.line },
            ]}
          >
            <Column gap="none" grow>
              <Text variant="figure">{t(`plus.price.${plan.period}`, { price: plan.price })}</Text>
              <Text variant="small" color="muted">
                {t(`plus.period.${plan.period}`)}
                {plan.trial && ` · ${t('plus.afterTrial', { length: trialLength(plan.trial) })}`}
              </Text>
            </Column>
            <View
              style={[
                styles.radio,
                { borderColor: isChosen ? palette.fig : palette.hint },
                isChosen && styles.filled,
              ]}
            />
          </Touchable>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  plan: { borderRadius: corner.button, borderWidth: size.outline },
  radio: { width: 24, height: 24, borderRadius: 12, borderWidth: size.outline },
  filled: { borderWidth: 8 },
});
