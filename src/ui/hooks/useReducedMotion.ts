import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

// Remembered between mounts, so that an entry animation knows the setting on its first frame.
let lastKnownSetting = false;

export function useReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(lastKnownSetting);
  useEffect(() => {
    function updateSetting(isEnabled: boolean): void {
      if (isEnabled !== isReduced) setIsReduced(isEnabled);
      lastKnownSetting = isEnabled;
    }
    void AccessibilityInfo.isReduceMotionEnabled().then(updateSetting);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', updateSetting);
    return () => subscription.remove();
  }, [isReduced]);
  return isReduced;
}
