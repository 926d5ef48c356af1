import { DELAYED_THRESHOLD_MIN, type RunSummary, type TripStatus } from '@departure-tracker/domain';

/** The status and delay of a section of a run: a board row's stop, a leg or the whole run. */
export type Progress = Pick<RunSummary, 'status' | 'delayMin'>;

interface SectionState {
  isCancelled: boolean;
  hasStarted: boolean;
  isCompleted: boolean;
  /** Null without a prediction. */
  delaySeconds: number | null;
}

function getTripStatus(section: SectionState, delayMin: number): TripStatus {
  if (section.isCancelled) {
    return 'cancelled';
  }
  if (section.isCompleted) {
    return 'completed';
  }
  if (delayMin >= DELAYED_THRESHOLD_MIN) {
    return 'delayed';
  }
  return section.hasStarted ? 'running' : 'scheduled';
}

export function getProgress(section: SectionState): Progress {
  const delayMin = Math.max(0, Math.floor((section.delaySeconds ?? 0) / 60));
  return { status: getTripStatus(section, delayMin), delayMin };
}
