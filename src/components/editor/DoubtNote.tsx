import type { ReactNode } from 'react';

import { t } from '@/i18n';
import type { Doubt } from '@/lib/text/doubt';
import { Callout } from '@/ui/Callout';

import { useEditor } from './useEditor';

export interface DoubtNoteProps {
  lineKey: string;
  doubt: Doubt;
  /** The row's weight or length, as typed. */
  amount: string;
}

/** The pasted line behind a row, for the baker to settle. */
export function DoubtNote({ lineKey, doubt, amount }: DoubtNoteProps): ReactNode {
  const editor = useEditor();
  const accept = { label: t('editor.paste.accept'), onPress: () => editor.settleDoubt(lineKey) };
  const drop = { label: t('editor.paste.drop'), onPress: () => editor.remove(lineKey) };
  return (
    <Callout
      icon="help"
      title={t(`doubts.${doubt.reason}`)}
      body={`“${doubt.line}”`}
      actions={amount.trim() === '' ? [drop] : [accept, drop]}
    />
  );
}
