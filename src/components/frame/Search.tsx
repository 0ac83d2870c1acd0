import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { corner, size, space } from '@/theme';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Input } from '@/ui/Field';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

const LONGEST_SEARCH = 100;

export interface SearchProps {
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({
  label,
  value,
  onChange,
}: SearchProps & { label: string }): ReactNode {
  return (
    <Row style={styles.field}>
      <Input
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        maxLength={LONGEST_SEARCH}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      <View style={[styles.end, styles.glass]}>
        <Icon name="search" size={20} color="muted" />
      </View>
      {value !== '' && (
        <Touchable
          aria-label={t('common.clear')}
          onPress={() => onChange('')}
          style={[styles.end, styles.clear]}
        >
          <Icon name="close" size={20} color="muted" />
        </Touchable>
      )}
    </Row>
  );
}

export function NoMatch({ value, onChange }: SearchProps): ReactNode {
  return (
    <Card>
      <Text role="heading" variant="heading" centered>
        {t('common.noMatch', { search: value.trim() })}
      </Text>
      <Button look="quiet" label={t('common.clearSearch')} onPress={() => onChange('')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: space.gutter, marginBottom: space.sm },
  input: { flex: 1, paddingHorizontal: size.target, borderRadius: corner.round },
  end: {
    position: 'absolute',
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  glass: { left: space.xs, pointerEvents: 'none' },
  clear: { right: space.xs, borderRadius: corner.round },
});
