import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Unlike Reanimated's useReducedMotion, this follows a change made while the app is open. */
export function useSystemReducedMotion(): boolean {
  const [reducedMotion, setReducedMotion] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setReducedMotion);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReducedMotion);
    return () => subscription.remove();
  }, []);

  return reducedMotion;
}
