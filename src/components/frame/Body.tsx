import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/hooks/useApp';
import { Column } from '@/ui/layout';
import { Toast } from '@/ui/Toast';

/** The middle of a screen. Messages show here, because a native modal would cover any at the root. */
export function Body({ children }: PropsWithChildren): ReactNode {
  const { messages } = useApp();
  const { text } = useStore(messages.store);
  const isFocused = useIsFocused();
  return (
    <Column gap="none" grow>
      {children}
      {isFocused && text !== null && <Toast key={text} text={text} onDismiss={messages.dismiss} />}
    </Column>
  );
}
