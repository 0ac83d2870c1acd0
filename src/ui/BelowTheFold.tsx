import { type PropsWithChildren, type ReactNode, useDeferredValue } from 'react';

/** A long part of a screen, drawn and redrawn just after the rest so that a tap is answered first. */
export function BelowTheFold({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(children, null);
}
