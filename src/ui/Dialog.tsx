import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';

import { t } from '@/i18n';
import { space } from '@/theme';

import { Button } from './Button';
import { Card } from './Card';
import { Scroll } from './Scroll';
import { Text } from './Text';

export interface DialogProps {
  title: string;
  body?: string;
  children?: ReactNode;
  /** The main button. A way out always stands under it. */
  action?: ReactNode;
  dismissLabel?: string;
  onDismiss: () => void;
}

/** Open for as long as it is mounted. Android's back button and a tap outside dismiss it. */
export function Dialog(props: DialogProps): ReactNode {
  const { title, body, children, action, dismissLabel = t('common.cancel'), onDismiss } = props;
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.closeDialog')}
        style={{ paddingBottom: keyboardHeight }}
        contentContainerStyle={styles.place}
      >
        <Card flush role="dialog" aria-label={title} style={styles.card}>
          <Scroll inDialog>
            <Text role="heading" variant="cardTitle">
              {title}
            </Text>
            {body !== undefined && <Text color="muted">{body}</Text>}
            {children}
            {action}
            <Button look="quiet" label={dismissLabel} onPress={onDismiss} />
          </Scroll>
        </Card>
      </Modal>
    </Portal>
  );
}

export interface ConfirmProps extends Omit<DialogProps, 'action' | 'children'> {
  confirmLabel: string;
  onConfirm: () => unknown;
}

/** Asks before something that can't be undone. It closes on either answer. */
export function Confirm({ confirmLabel, onConfirm, ...dialog }: ConfirmProps): ReactNode {
  function confirm(): unknown {
    dialog.onDismiss();
    return onConfirm();
  }
  return <Dialog {...dialog} action={<Button label={confirmLabel} onPress={confirm} />} />;
}

export function ConfirmDelete(
  props: Omit<ConfirmProps, 'confirmLabel' | 'dismissLabel'>,
): ReactNode {
  return <Confirm {...props} confirmLabel={t('common.delete')} dismissLabel={t('common.keepIt')} />;
}

const styles = StyleSheet.create({
  place: { flexShrink: 1, margin: space.md, boxShadow: 'none' },
  card: { flexShrink: 1 },
});
