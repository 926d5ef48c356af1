import { useEffect, useEffectEvent } from 'react';

import type { TopBarButton } from '../platform/Navigation';
import { useNavigator } from './ScreenContext';

export function useTopBarButton({ icon, accessibilityLabel, onPress }: TopBarButton): void {
  const navigator = useNavigator();
  // Replacing a native button makes it flicker, so a new `onPress` alone must not replace it.
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    navigator.setTopBarButton({ icon, accessibilityLabel, onPress: () => handlePress() });
  }, [navigator, icon, accessibilityLabel]);
}
