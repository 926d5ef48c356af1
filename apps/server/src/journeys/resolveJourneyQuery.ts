import {
  addDays,
  type AlternativesQuery,
  DAY_MS,
  formatClockTime,
  MAX_SEARCH_DAYS_AHEAD,
} from '@departure-tracker/domain';

import { HttpError } from '../http/HttpError';
import type { TimeRange } from '../time/TimeRange';
import { getStationId } from '../transit/getStationId';
import { getDayRange, getLocalTimeMs, getToday } from '../transit/localDays';
import type { TransitState } from '../transit/TransitState';
import type { StationPair } from './ScheduledJourney';

interface ResolvedJourneyQuery extends StationPair {
  searchedAtMs: number;
  /** Limits paging. It begins a day ago, so that it holds every run that is still under way. */
  searchableRange: TimeRange;
  isTimetablePublished: boolean;
}

/** Resolves the stations, date and time of a search, or throws a 4xx that names the parameter. */
export function resolveJourneyQuery(
  query: AlternativesQuery,
  state: TransitState,
): ResolvedJourneyQuery {
  const { schedule, nowMs } = state;
  const originId = getStationId(schedule, 'originId', query.originId);
  const destId = getStationId(schedule, 'destId', query.destId);
  if (originId === destId) {
    throw new HttpError(400, `destId must differ from originId; both are in station "${destId}"`);
  }

  const today = getToday(state);
  const lastDate = addDays(today, MAX_SEARCH_DAYS_AHEAD);
  const { date = today, time } = query;
  if (date < today || date > lastDate) {
    throw new HttpError(400, `date must be from ${today} to ${lastDate}; received ${date}`);
  }

  const isNow = date === today && time === undefined;
  return {
    originId,
    destId,
    searchedAtMs: isNow
      ? nowMs
      : getLocalTimeMs(schedule, date, time ?? formatClockTime(nowMs, schedule.timeZone)),
    searchableRange: { fromMs: nowMs - DAY_MS, toMs: getDayRange(schedule, lastDate).toMs },
    isTimetablePublished: date <= schedule.lastServiceDate,
  };
}
