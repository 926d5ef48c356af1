import type { ReactNode } from 'react';

import { withNetwork } from '../../app/withNetwork';
import { useNavigator } from '../../navigation/ScreenContext';
import { useTopBarButton } from '../../navigation/useTopBarButton';
import { DashboardSections } from './DashboardSections';

const LoadedSections = withNetwork(DashboardSections);

/** Loads the network itself, so that Settings can be opened before the server has ever answered. */
export function DashboardScreen(): ReactNode {
  const navigator = useNavigator();
  useTopBarButton({
    icon: 'settings',
    accessibilityLabel: 'Settings',
    onPress: () => navigator.pushScreen('Settings', {}),
  });
  return <LoadedSections />;
}
