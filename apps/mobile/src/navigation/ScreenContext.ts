import { createContext } from 'react';

import { useRequiredContext } from '../hooks/useRequiredContext';
import type { ScreenNavigator } from '../platform/Navigation';

// Two contexts, so that a change of visibility does not re-render every row that can navigate.
export const NavigatorContext = createContext<ScreenNavigator | undefined>(undefined);
export const VisibilityContext = createContext<boolean | undefined>(undefined);

export function useNavigator(): ScreenNavigator {
  return useRequiredContext(NavigatorContext, 'NavigatorContext');
}

export function useIsScreenVisible(): boolean {
  return useRequiredContext(VisibilityContext, 'VisibilityContext');
}
