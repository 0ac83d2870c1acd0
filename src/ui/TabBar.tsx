import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { corner, size, space } from '@/theme';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { usePalette } from './usePalette';

export interface Tab {
  label: string;
  icon: IconName;
  isSelected: boolean;
  onPress: () => void;
}

export function TabBar({ tabs }: { tabs: Tab[] }): ReactNode {
  const palette = usePalette();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, space.sm);
  return (
    <View role="tablist" style={[styles.bar, { backgroundColor: palette.bar, paddingBottom }]}>
      {tabs.map(({ label, icon, isSelected, onPress }) => (
        <Touchable
          key={label}
          role="tab"
          aria-selected={isSelected}
          onPress={onPress}
          style={styles.tab}
        >
          <View style={[styles.pill, { backgroundColor: palette[isSelected ? 'honey' : 'bar'] }]}>
            <Icon name={icon} size={20} color={isSelected ? 'ink' : 'onBar'} />
          </View>
          <Text variant="tiny" color={isSelected ? 'honey' : 'onBar'}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingTop: 10,
    paddingHorizontal: space.sm,
    borderTopLeftRadius: corner.card,
    borderTopRightRadius: corner.card,
  },
  tab: {
    flex: 1,
    minHeight: size.button,
    alignItems: 'center',
    gap: 3,
    borderRadius: corner.field,
  },
  pill: { width: 52, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: 16 },
});
