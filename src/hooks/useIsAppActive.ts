import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

export function useIsAppActive(): boolean {
  const [isAppActive, setIsAppActive] = useState(true);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => setIsAppActive(appState === 'active'));
    return () => subscription.remove();
  }, []);

  return isAppActive;
}
