import { useRef } from 'react';

const DOUBLE_TAP_MS = 400;

/** Lets a double tap count once, and ignores taps while the first one's work is under way. */
export function useSinglePress(onPress: () => unknown): () => void {
  const isBusy = useRef(false);
  const pressedAt = useRef(-Infinity);

  async function press(): Promise<void> {
    if (isBusy.current || performance.now() - pressedAt.current < DOUBLE_TAP_MS) return;
    pressedAt.current = performance.now();
    isBusy.current = true;
    try {
      await onPress();
    } finally {
      isBusy.current = false;
    }
  }

  return () => void press();
}
