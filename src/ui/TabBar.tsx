import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { corner, size, space } from '@/theme';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { usePalette } from './usePalette';

/** VoiceOver knows no "tab" role: to it, a tab is a button in a tab bar. */
const ROLES: Record<'bar' | 'tab', Pick<ViewProps, 'role' | 'accessibilityRole'>> = Platform.OS ===
'ios'
  ? { bar: { accessibilityRole: 'tabbar' }, tab: { role: 'button' } }
  : { bar: { role: 'tablist' }, tab: { role: 'tab' } };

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
    <View {...ROLES.bar} style={[styles.bar, { backgroundColor: palette.bar, paddingBottom }]}>
      {tabs.map(({ label, icon, isSelected, onPress }) => (
        <Touchable
          key={label}
          {...ROLES.tab}
          aria-selected={isSelected}
          onPress={onPress}
          style={styles.tab}
        >
          <View style={[styles.pill, { backgroundColor: palette[isSelected ? 'honey' : 'bar'] }]}>
            <Icon name={icon} size={20} color={isSelected ? 'ink' : 'onBar'} />
          </View>
          <Text centered variant="tiny" color={isSelected ? 'honey' : 'onBar'}>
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
