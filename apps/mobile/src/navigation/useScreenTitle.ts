import { useEffect } from 'react';

import { useNavigator } from './ScreenContext';

/** Replaces the screen's default title once `title` is defined. */
export function useScreenTitle(title: string | undefined): void {
  const navigator = useNavigator();
  useEffect(() => {
    if (title !== undefined) {
      navigator.setTitle(title);
    }
  }, [navigator, title]);
}
