import { formatServiceTime } from '@departure-tracker/domain';

import { createLineError, type GtfsError } from './GtfsError';
import { BLANK_TIME, type GtfsStopTime } from './StopTimeTable';

function createError(stopTime: GtfsStopTime, reason: string): GtfsError {
  return createLineError('stop_times.txt', stopTime.lineNumber, reason);
}

function formatTime(seconds: number): string {
  return `${formatServiceTime(seconds)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Checks the rules that span the rows of one trip, given in `stop_sequence` order. */
export function validateStopTimes(stopTimes: readonly GtfsStopTime[]): void {
  let previousSequence: number | undefined;
  let previousDepartureSeconds = 0;
  stopTimes.forEach((stopTime, index) => {
    const { stopSequence, arrivalSeconds, departureSeconds } = stopTime;
    if (stopSequence === previousSequence) {
      const reason = `stop_sequence must be unique within its trip; received ${stopSequence}`;
      throw createError(stopTime, reason);
    }
    previousSequence = stopSequence;

    if (arrivalSeconds === BLANK_TIME) {
      if (index === 0 || index === stopTimes.length - 1) {
        throw createError(stopTime, 'arrival_time must not be blank at the first or last stop');
      }
      return;
    }
    if (arrivalSeconds < previousDepartureSeconds) {
      const requirement = 'arrival_time must not be before the previous departure_time';
      throw createError(stopTime, `${requirement}; received ${formatTime(arrivalSeconds)}`);
    }
    if (departureSeconds < arrivalSeconds) {
      const requirement = 'departure_time must not be before arrival_time';
      throw createError(stopTime, `${requirement}; received ${formatTime(departureSeconds)}`);
    }
    previousDepartureSeconds = departureSeconds;
  });
}
