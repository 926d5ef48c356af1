import type { BoardKind, BoardQuery } from '@departure-tracker/domain';
import { type ReactNode, useState } from 'react';

import { FilterChips } from '../../components/base/FilterChips';
import { useScreenTitle } from '../../navigation/useScreenTitle';
import { useNetwork } from '../../network/NetworkContext';
import { useHomeStation } from '../../network/useHomeStation';
import { HUB_WINDOW_MIN } from '../../queries/useBoardQuery';
import { Board } from './Board';

interface Filter {
  value: string;
  label: string;
  query: BoardQuery;
}

function useFilters(kind: BoardKind): Filter[] {
  const home = useHomeStation();
  const homePrefix = kind === 'arrivals' ? 'From' : 'Stops at';
  const homeFilters =
    home && !home.isHub
      ? [{ value: 'home', label: `${homePrefix} ${home.shortName}`, query: { callsAt: home.id } }]
      : [];
  return [
    { value: 'all', label: 'All', query: {} },
    ...homeFilters,
    { value: 'train', label: 'Trains', query: { mode: 'train' } },
    { value: 'bus', label: 'Buses', query: { mode: 'bus' } },
  ];
}

export function HubBoardScreen(): ReactNode {
  const { hub } = useNetwork();
  const [kind, setKind] = useState<BoardKind>('departures');
  const [filterValue, setFilterValue] = useState('all');
  const filters = useFilters(kind);
  const selectedFilter = filters.find(({ value }) => value === filterValue);
  useScreenTitle(hub.name);

  return (
    <Board
      stationId={hub.id}
      kind={kind}
      onChangeKind={setKind}
      boardQuery={{ windowMin: HUB_WINDOW_MIN, ...selectedFilter?.query }}
      filters={
        <FilterChips
          label="Filter"
          options={filters}
          value={selectedFilter?.value ?? 'all'}
          onChange={setFilterValue}
        />
      }
    />
  );
}
