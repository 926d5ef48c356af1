import type { Station } from '@departure-tracker/domain';
import { type ReactNode, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { CardList } from '../../components/base/CardList';
import { EmptyState } from '../../components/base/EmptyState';
import { useNetwork } from '../../network/NetworkContext';
import { createStationSearchIndex, searchStations } from '../../network/searchStations';
import { SearchField } from './SearchField';
import { StationRow } from './StationRow';

interface StationSearchProps {
  autoFocus?: boolean;
  onSelect: (station: Station) => void;
  /** Shown while the field is empty. */
  children: ReactNode;
}

/** A search field above the stations that match it. */
export function StationSearch({
  autoFocus = false,
  onSelect,
  children,
}: StationSearchProps): ReactNode {
  const { stations } = useNetwork();
  const index = useMemo(() => createStationSearchIndex(stations), [stations]);
  const [text, setText] = useState('');

  function selectStation(station: Station): void {
    Keyboard.dismiss();
    onSelect(station);
  }

  return (
    <>
      <SearchField text={text} onChangeText={setText} autoFocus={autoFocus} />
      {text.trim() === '' ? (
        children
      ) : (
        <CardList
          items={searchStations(index, text)}
          getKey={(station) => station.id}
          renderRow={(station) => <StationRow station={station} onSelect={selectStation} />}
          emptyState={
            <EmptyState
              icon="search"
              title={`No stations match “${text.trim()}”`}
              message="Check the spelling, or try a street name or stop code."
            />
          }
        />
      )}
    </>
  );
}
