import { createContext } from 'react';

import { useRequiredContext } from '../hooks/useRequiredContext';
import type { Network } from './Network';

export const NetworkContext = createContext<Network | undefined>(undefined);

export function useNetwork(): Network {
  return useRequiredContext(NetworkContext, 'NetworkContext');
}
