import type { BoardKind, BoardQuery } from '@departure-tracker/domain';
import type { ReactNode } from 'react';

import { CardList } from '../../components/base/CardList';
import { Row } from '../../components/base/Row';
import { SegmentedControl } from '../../components/base/SegmentedControl';
import { Text } from '../../components/base/Text';
import { LiveScreen } from '../../components/live/LiveScreen';
import { QueryFallback } from '../../components/live/QueryFallback';
import { UpdateCaption } from '../../components/live/UpdateCaption';
import { AlertList } from '../../components/transit/AlertList';
import { BoardRowItem, getBoardRowKey } from '../../components/transit/BoardRowItem';
import { useNetwork } from '../../network/NetworkContext';
import { getPlatformDisplay } from '../../presentation/RunDisplay';
import { useBoardQuery } from '../../queries/useBoardQuery';
import { EmptyBoard } from './EmptyBoard';

const KIND_OPTIONS = [
  { value: 'departures', label: 'Departures' },
  { value: 'arrivals', label: 'Arrivals' },
] as const;

interface BoardProps {
  stationId: string;
  kind: BoardKind;
  onChangeKind: (kind: BoardKind) => void;
  boardQuery: BoardQuery & { windowMin: number };
  filters?: ReactNode;
}

export function Board({
  stationId,
  kind,
  onChangeKind,
  boardQuery,
  filters,
}: BoardProps): ReactNode {
  const query = useBoardQuery(stationId, kind, boardQuery);
  const network = useNetwork();
  const board = query.data;
  const boardRows = board?.boardRows ?? [];
  const hasPlatforms = boardRows.some(({ stopTime, lineId }) =>
    getPlatformDisplay(stopTime, network.getLine(lineId), network),
  );
  return (
    <LiveScreen query={query}>
      <CardList
        items={boardRows}
        getKey={getBoardRowKey}
        renderRow={(boardRow) => <BoardRowItem boardRow={boardRow} kind={kind} />}
        isRefreshable
        header={
          <>
            <SegmentedControl
              label="Board"
              options={KIND_OPTIONS}
              value={kind}
              onChange={onChangeKind}
            />
            {filters}
            <AlertList alerts={board?.alerts ?? []} maxRowCount={1} />
            <Row justifyContent="space-between" alignItems="flex-end">
              <UpdateCaption query={query} />
              {hasPlatforms && (
                <Text variant="caption" paddingRight="m" aria-hidden>
                  Platform
                </Text>
              )}
            </Row>
          </>
        }
        emptyState={
          board ? (
            <EmptyBoard
              kind={kind}
              windowMin={boardQuery.windowMin}
              nextBoardRow={board.nextBoardRow}
            />
          ) : (
            <QueryFallback query={query} />
          )
        }
      />
    </LiveScreen>
  );
}
