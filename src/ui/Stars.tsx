import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '@/i18n';
import { corner } from '@/theme';

import { haptics } from './haptics';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const STARS = [1, 2, 3, 4, 5];

function Star({ isLit, size: starSize }: { isLit: boolean; size: number }): ReactNode {
  if (isLit) return <Icon name="star" size={starSize} color="honeyEdge" fill="honey" />;
  return <Icon name="star" size={starSize} color="hint" />;
}

export function Stars({ rating }: { rating: number | null }): ReactNode {
  if (rating === null) {
    return (
      <Text variant="small" color="muted">
        {t('common.notRated')}
      </Text>
    );
  }
  return (
    <Row gap="xs" accessible role="img" aria-label={t('common.stars', { count: rating })}>
      {STARS.map((star) => (
        <Star key={star} isLit={star <= rating} size={18} />
      ))}
    </Row>
  );
}

export interface StarPickerProps {
  label: string;
  rating: number | null;
  onChange: (rating: number | null) => void;
}

/** Tapping the chosen star again takes the rating away. */
export function StarPicker({ label, rating, onChange }: StarPickerProps): ReactNode {
  return (
    <Row gap="none" role="radiogroup" aria-label={label}>
      {STARS.map((star) => (
        <Touchable
          key={star}
          role="radio"
          aria-label={t('common.stars', { count: star })}
          aria-checked={star === rating}
          onPress={() => {
            haptics.select();
            onChange(star === rating ? null : star);
          }}
          style={styles.target}
        >
          <Star isLit={star <= (rating ?? 0)} size={38} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.field,
  },
});
