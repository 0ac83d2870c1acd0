import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space } from '@/theme';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { AboveKeyboard } from './AboveKeyboard';
import { Body } from './Body';

export interface TabScreenProps {
  /** A short line of live state over the title: "2 running". */
  status: string;
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function TabScreen({ status, title, action, children }: TabScreenProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <AboveKeyboard coverable={bottom + size.button}>
      <Row style={[styles.header, { marginTop: top }]}>
        <Column gap="none" grow>
          <Text variant="overline" color="muted">
            {status}
          </Text>
          <Text role="heading" variant="screenTitle">
            {title}
          </Text>
        </Column>
        {action}
      </Row>
      <Body>{children}</Body>
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.gutter, paddingTop: space.lg, paddingBottom: space.sm },
});
