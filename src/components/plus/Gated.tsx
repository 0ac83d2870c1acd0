import { type ReactNode, useState } from 'react';

import { useMayAdd } from '@/hooks/usePlus';
import type { Gate } from '@/lib/plus/gates';

import { Paywall } from './Paywall';
import { Screen } from '../frame/Screen';

/**
 * The door of a gated task. The Paywall stands in for the task until the baker may go on, and once
 * in, the baker stays in: a form is never taken away half filled.
 */
export function Gated({ gate, children }: { gate: Gate; children: ReactNode }): ReactNode {
  const mayEnter = useMayAdd(gate);
  const [hasEntered, setEntered] = useState(false);
  if (mayEnter && !hasEntered) setEntered(true);

  if (hasEntered) return children;
  return mayEnter === undefined ? <Screen task /> : <Paywall gate={gate} />;
}
