import type { ReactNode } from 'react';

import { t } from '@/i18n';
import type { Doubt } from '@/lib/text/doubt';
import { Callout } from '@/ui/Callout';

import { useEditor } from './useEditor';

/** The pasted line behind a row, for the baker to settle. */
export function DoubtNote({ lineKey, doubt }: { lineKey: string; doubt: Doubt }): ReactNode {
  const editor = useEditor();
  return (
    <Callout
      icon="help"
      title={t(`doubts.${doubt.reason}`)}
      body={`“${doubt.line}”`}
      actions={[{ label: t('editor.paste.accept'), onPress: () => editor.settleDoubt(lineKey) }]}
    />
  );
}
