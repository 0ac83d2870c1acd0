import { router, useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/i18n';
import { size, space } from '@/theme';
import { IconButton } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { usePalette } from '@/ui/usePalette';

import { AboveKeyboard } from './AboveKeyboard';
import { Body } from './Body';

export interface ScreenProps {
  overline?: string;
  title?: string;
  /** A task is a modal, which closes. Any other screen goes back. */
  task?: boolean;
  action?: ReactNode;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A link can open a screen with nothing under it. */
export function leaveScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** For leaving after slow work: it does nothing if the baker has left already. */
export function useLeave(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) leaveScreen();
  };
}

export function Screen({
  overline,
  title,
  task,
  action,
  footer,
  children,
}: ScreenProps): ReactNode {
  const { card, outline } = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  // On iOS a modal is a sheet that starts below the status bar.
  const marginTop = task && Platform.OS === 'ios' ? 0 : top;
  const footerLook = {
    backgroundColor: card,
    borderColor: outline,
    paddingBottom: bottom + space.md,
  };

  // Each screen hosts its own dialogs, because a native modal would cover any at the root.
  return (
    <Portal.Host>
      <AboveKeyboard coverable={bottom}>
        <Row gap="md" style={[styles.header, { marginTop }]}>
          <IconButton
            icon={task ? 'close' : 'back'}
            label={task ? t('common.close') : t('common.back')}
            onPress={leaveScreen}
          />
          <Column gap="none" grow>
            {overline !== undefined && (
              <Text variant="overline" color="muted" numberOfLines={1}>
                {overline}
              </Text>
            )}
            {title !== undefined && (
              <Text role="heading" variant="cardTitle" numberOfLines={1}>
                {title}
              </Text>
            )}
          </Column>
          {action}
        </Row>
        <Body>{children}</Body>
        {footer ? (
          <Column gap="sm" style={[styles.footer, footerLook]}>
            {footer}
          </Column>
        ) : (
          <View style={{ height: bottom }} />
        )}
      </AboveKeyboard>
    </Portal.Host>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.gutter, paddingVertical: space.md },
  footer: { paddingHorizontal: space.gutter, paddingTop: space.md, borderTopWidth: size.outline },
});
