import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { LiveStrip } from '@/components/bake/LiveStrip';
import { t } from '@/i18n';
import { TabBar } from '@/ui/TabBar';

const TABS = [
  { name: 'index', label: t('tabs.recipes'), icon: 'book' },
  { name: 'bakes', label: t('tabs.bakes'), icon: 'timer' },
  { name: 'calculator', label: t('tabs.calculator'), icon: 'calculator' },
  { name: 'settings', label: t('tabs.settings'), icon: 'settings' },
] as const;

export default function TabsLayout(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <Bar {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

function Bar({ state, navigation }: BottomTabBarProps): ReactNode {
  const selected = state.routes[state.index]?.name;
  return (
    <>
      {selected !== 'bakes' && <LiveStrip />}
      <TabBar
        tabs={TABS.map(({ name, label, icon }) => ({
          label,
          icon,
          isSelected: name === selected,
          onPress: () => navigation.navigate(name),
        }))}
      />
    </>
  );
}
