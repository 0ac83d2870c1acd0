import { t } from '@/i18n';

/** Says how an amount was read, unless that is plain from what was typed. */
export function understoodAs(typed: string, understood: string): string | undefined {
  const isPlain = understood === typed || understood.split(' ')[0] === typed.trim();
  return isPlain ? undefined : t('editor.understood', { amount: understood });
}
