import type { Clash } from '@/lib/planning/clashes';
import type { IngredientKind, StepType } from '@/lib/recipe/types';
import type { IconName } from '@/ui/icons';

export const STEP_LOOK: Record<StepType, { icon: IconName; color: 'crust' | 'mint' }> = {
  active: { icon: 'hand', color: 'crust' },
  rest: { icon: 'hourglass', color: 'mint' },
};

export const CLASH_ICON: Record<Clash['kind'], IconName> = {
  night: 'moon',
  away: 'away',
  overlap: 'overlap',
};

export const KIND_ICON: Record<IngredientKind, IconName> = {
  flour: 'wheat',
  water: 'droplet',
  starter: 'jar',
  salt: 'grains',
  other: 'egg',
};
