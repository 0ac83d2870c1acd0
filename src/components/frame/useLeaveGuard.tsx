import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { t } from '@/i18n';
import { Confirm } from '@/ui/Dialog';

export interface LeaveGuard {
  /** To be rendered inside the screen. */
  question: ReactNode;
  /** Lets the screen be left without asking, once its work is saved. */
  release(): void;
}

/** Asks before unsaved changes are lost to the close button, a swipe or Android's back button. */
export function useLeaveGuard(hasChanges: boolean, onDiscard?: () => unknown): LeaveGuard {
  const navigation = useNavigation();
  const isReleased = useRef(false);
  const [attempt, setAttempt] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    Keyboard.dismiss();
    if (isReleased.current) navigation.dispatch(data.action);
    else setAttempt(data.action);
  });

  return {
    question: attempt && (
      <Confirm
        title={t('common.discard.title')}
        body={t('common.discard.body')}
        confirmLabel={t('common.discard.confirm')}
        dismissLabel={t('common.discard.keep')}
        onConfirm={() => {
          onDiscard?.();
          navigation.dispatch(attempt);
        }}
        onDismiss={() => setAttempt(null)}
      />
    ),
    release() {
      isReleased.current = true;
    },
  };
}
