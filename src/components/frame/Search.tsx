import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Searchbar } from 'react-native-paper';

import { t } from '@/i18n';
import { corner, size, space } from '@/theme';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { usePalette } from '@/ui/usePalette';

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
  const palette = usePalette();
  return (
    <Searchbar
      aria-label={label}
      placeholder={label}
      placeholderTextColor={palette.hint}
      value={value}
      onChangeText={onChange}
      maxLength={LONGEST_SEARCH}
      autoCorrect={false}
      icon={() => <Icon name="search" size={20} color="muted" />}
      clearIcon={() => value !== '' && <Icon name="close" size={20} color="muted" />}
      searchAccessibilityLabel={t('common.search')}
      clearAccessibilityLabel={t('common.clear')}
      style={[styles.field, { backgroundColor: palette.card, borderColor: palette.line }]}
      inputStyle={styles.input}
    />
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
  field: {
    marginHorizontal: space.gutter,
    marginBottom: space.sm,
    borderWidth: size.outline,
    borderRadius: corner.round,
  },
  input: { minHeight: size.target, minWidth: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
