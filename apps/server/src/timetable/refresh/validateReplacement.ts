import type { CalendarDate } from '@departure-tracker/domain';

import { GtfsError } from '../gtfs/GtfsError';
import type { TimetableRecord } from '../TimetableTables';

/** Throws when `download` must not replace the `current` timetable. */
export function validateReplacement(
  download: TimetableRecord,
  current: TimetableRecord,
  today: CalendarDate,
): void {
  if (download.lastServiceDate < today) {
    throw new GtfsError(`The timetable expired on ${download.lastServiceDate}`);
  }

  // A cache between us and the operator can answer with the previous version.
  const { lastModified } = download.validators;
  const currentLastModified = current.validators.lastModified;
  const isOlder =
    lastModified !== undefined &&
    currentLastModified !== undefined &&
    Date.parse(lastModified) < Date.parse(currentLastModified);
  if (isOlder && current.lastServiceDate >= today) {
    throw new GtfsError(
      `Last-Modified must not be before ${currentLastModified}; received ${lastModified}`,
    );
  }
}
