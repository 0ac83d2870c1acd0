import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { t } from '@/i18n';
import { corner } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

export interface ToastProps {
  text: string;
  onDismiss: () => void;
}

export function Toast({ text, onDismiss }: ToastProps): ReactNode {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <Snackbar
      visible
      onDismiss={onDismiss}
      icon={() => <Icon name="close" color="page" />}
      iconAccessibilityLabel={t('common.dismissMessage')}
      onIconPress={onDismiss}
      style={styles.toast}
      wrapperStyle={styles.wrapper}
    >
      <Text role="alert" variant="small" color="page">
        {text}
      </Text>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  toast: { borderRadius: corner.button },
  // It stands above a footer or the tab bar, and they keep clear of the home bar already.
  wrapper: { paddingBottom: 0 },
});
