import type { ReactNode } from 'react';

import { writeDuration } from '@/lib/input/write';
import type { StepType } from '@/lib/recipe/types';
import { Pill } from '@/ui/Pill';

import { STEP_LOOK } from '../recipe/looks';

export interface LengthPillProps {
  type: StepType;
  minutes: number;
  isDone?: boolean;
}

export function LengthPill({ type, minutes, isDone }: LengthPillProps): ReactNode {
  const { icon, color } = STEP_LOOK[type];
  return <Pill icon={icon} wash={isDone ? 'well' : color} label={writeDuration(minutes)} />;
}
