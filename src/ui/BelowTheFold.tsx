import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

const FEW_FRAMES_MS = 50;

/**
 * A long part of a screen, drawn just after the rest so that the screen opens at once. React's own
 * deferring won't do: on a slow phone, each second's tick would restart it for ever.
 */
export function BelowTheFold({ children }: PropsWithChildren): ReactNode {
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), FEW_FRAMES_MS);
    return () => clearTimeout(timer);
  }, []);
  return isDue && children;
}
