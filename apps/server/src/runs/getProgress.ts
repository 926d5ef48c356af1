import type { RunSummary, TripStatus } from '@departure-tracker/domain';

import { isDelayed } from '../realtime/isDelayed';

/** The status and delay of a section of a run: a board row's stop, a leg or the whole run. */
export type Progress = Pick<RunSummary, 'status' | 'delayMin'>;

export interface SectionState {
  isCancelled: boolean;
  hasStarted: boolean;
  isCompleted: boolean;
  /** Null without a prediction. */
  delaySeconds: number | null;
}

function getTripStatus(section: SectionState): TripStatus {
  if (section.isCancelled) {
    return 'cancelled';
  }
  if (section.isCompleted) {
    return 'completed';
  }
  if (isDelayed(section.delaySeconds)) {
    return 'delayed';
  }
  return section.hasStarted ? 'running' : 'scheduled';
}

export function getProgress(section: SectionState): Progress {
  const delayMin = Math.max(0, Math.floor((section.delaySeconds ?? 0) / 60));
  return { status: getTripStatus(section), delayMin };
}
