import type { BoardResponse, BoardRow } from '@departure-tracker/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { ButtonAction } from '../../components/base/Button';
import { Section } from '../../components/base/Section';
import { Text } from '../../components/base/Text';
import { FreshnessProvider, useDisplayContext } from '../../components/live/FreshnessProvider';
import { QueryFallback } from '../../components/live/QueryFallback';
import { BoardRowItem, getBoardRowKey } from '../../components/transit/BoardRowItem';
import { useNowMs } from '../../hooks/useNowMs';
import { formatCountdown } from '../../presentation/formatCountdown';
import { getTimeDisplay } from '../../presentation/TimeDisplay';

function getDepartureMs({ stopTime }: BoardRow): number {
  return Date.parse(stopTime.predDep ?? stopTime.schedDep ?? '');
}

/** Rows are in scheduled order, so a later row can leave before a delayed one. */
function findNextDeparture(boardRows: BoardRow[]): BoardRow | undefined {
  return boardRows
    .filter(
      ({ status, stopTime }) =>
        status !== 'cancelled' && !stopTime.skipped && !stopTime.hasDeparted,
    )
    .sort((first, second) => getDepartureMs(first) - getDepartureMs(second))[0];
}

function NextDepartureRow({ boardRow }: { boardRow: BoardRow }): ReactNode {
  const context = useDisplayContext();
  const { expectedAt } = getTimeDisplay(boardRow.stopTime, 'departure', context);
  const countdown = formatCountdown(expectedAt, useNowMs(), context.freshness);
  return <BoardRowItem boardRow={boardRow} kind="departures" countdown={countdown} />;
}

interface DeparturesSectionProps {
  title: string;
  action: ButtonAction;
  query: UseQueryResult<BoardResponse>;
  rowCount: number;
}

export function DeparturesSection({
  title,
  action,
  query,
  rowCount,
}: DeparturesSectionProps): ReactNode {
  const board = query.data;
  const boardRows = board?.nextBoardRow
    ? [board.nextBoardRow]
    : board?.boardRows.slice(0, rowCount);
  const nextDeparture = boardRows && findNextDeparture(boardRows);
  return (
    <FreshnessProvider query={query}>
      <Section title={title} action={action}>
        {!boardRows && <QueryFallback query={query} />}
        {boardRows?.length === 0 && (
          <Text variant="detail" padding="l">
            No departures are published for the coming week.
          </Text>
        )}
        {boardRows?.map((boardRow) =>
          boardRow === nextDeparture ? (
            <NextDepartureRow key={getBoardRowKey(boardRow)} boardRow={boardRow} />
          ) : (
            <BoardRowItem key={getBoardRowKey(boardRow)} boardRow={boardRow} kind="departures" />
          ),
        )}
      </Section>
    </FreshnessProvider>
  );
}
