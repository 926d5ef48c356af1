import { createContext } from 'react';

import { useRequiredContext } from '../hooks/useRequiredContext';
import type { App } from './createApp';

export const AppContext = createContext<App | undefined>(undefined);

export function useApp(): App {
  return useRequiredContext(AppContext, 'AppContext');
}
