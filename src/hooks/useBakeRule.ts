import { t } from '@/i18n';
import type { BakeRule } from '@/state/openBakes';
import { haptics } from '@/ui/haptics';

import { useApp } from './useApp';

/** Applies rules to one bake, and lets the baker feel or read what came of each. */
export function useBakeRule(bakeId: string): (rule: BakeRule) => Promise<boolean> {
  const { bakes, messages } = useApp();
  return async (rule) => {
    const outcome = await bakes.apply(bakeId, rule);
    if (outcome === 'applied') haptics.knock();
    if (outcome === 'tooLate') messages.show(t('bake.tooLate'));
    return outcome === 'applied';
  };
}
