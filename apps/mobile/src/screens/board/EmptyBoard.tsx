import type { BoardKind, BoardRow } from '@departure-tracker/domain';
import type { ReactNode } from 'react';

import { Box } from '../../components/base/Box';
import { EmptyState } from '../../components/base/EmptyState';
import { Section } from '../../components/base/Section';
import { BoardRowItem } from '../../components/transit/BoardRowItem';
import { formatDuration } from '../../presentation/formatDuration';

interface EmptyBoardProps {
  kind: BoardKind;
  windowMin: number;
  nextBoardRow: BoardRow | null;
}

export function EmptyBoard({ kind, windowMin, nextBoardRow }: EmptyBoardProps): ReactNode {
  return (
    <Box gap="m">
      <EmptyState
        icon="clock"
        title={`No ${kind} in the next ${formatDuration(windowMin)}`}
        message={
          nextBoardRow ? 'The next one is below.' : 'None is published for the coming week either.'
        }
      />
      {nextBoardRow && (
        <Section title={kind === 'arrivals' ? 'Next arrival' : 'Next departure'}>
          <BoardRowItem boardRow={nextBoardRow} kind={kind} />
        </Section>
      )}
    </Box>
  );
}
