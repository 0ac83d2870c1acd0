import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useApp } from './useApp';

/** Tells the app when it comes to the front and when it leaves. */
export function useForeground(): void {
  const app = useApp();
  useEffect(() => {
    // iOS can mount the screens while the app is still in the background.
    if (AppState.currentState !== 'background') void app.enterForeground();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void app.enterForeground();
      if (state === 'background') app.leaveForeground();
    });
    return () => {
      subscription.remove();
      app.leaveForeground();
    };
  }, [app]);
}
