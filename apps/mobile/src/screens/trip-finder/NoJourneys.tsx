import type { ReactNode } from 'react';

import { EmptyState } from '../../components/base/EmptyState';
import { useNavigator } from '../../navigation/ScreenContext';
import { useNetwork } from '../../network/NetworkContext';
import type { TripSearch } from '../../platform/Navigation';
import { formatRoute } from '../../presentation/journeyText';

export function NoJourneys({ search }: { search: TripSearch }): ReactNode {
  const navigator = useNavigator();
  const network = useNetwork();
  const { hub } = network;
  const includesHub = search.originId === hub.id || search.destId === hub.id;
  const hubSearches = includesHub
    ? []
    : [
        { ...search, destId: hub.id },
        { ...search, originId: hub.id },
      ];
  return (
    <EmptyState
      icon="search"
      title="No trips found"
      message={`We only search direct trips, and trips along one corridor through ${hub.shortName}. ${includesHub ? 'Try another time or a nearby station.' : 'Try it in two parts.'}`}
      actions={hubSearches.map((initialSearch) => ({
        label: formatRoute(initialSearch.originId, initialSearch.destId, network),
        onPress: () => navigator.pushScreen('TripFinder', { initialSearch }),
      }))}
    />
  );
}
