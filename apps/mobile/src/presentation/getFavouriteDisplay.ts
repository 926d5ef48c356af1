import {
  addDays,
  DAY_MS,
  type Favourite,
  type FavouriteTrip,
  formatServiceTime,
  getDayOfWeek,
  getLocalDate,
  type NextRun,
  parseServiceTime,
  SECOND_MS,
} from '@departure-tracker/domain';

import type { DisplayContext } from './DisplayContext';
import { formatDate } from './formatDate';
import { formatDaysOfWeek } from './formatDaysOfWeek';
import { joinDetails } from './joinText';
import { formatRoute } from './journeyText';
import { appendDetail, getJourneyDisplay, type RunDisplay } from './RunDisplay';
import { createStatusLabel } from './StatusLabel';

/** Describes a timetable change, such as "2 min earlier"; undefined when there is none. */
export function formatShift(shiftMin: number): string | undefined {
  return shiftMin === 0
    ? undefined
    : `${Math.abs(shiftMin)} min ${shiftMin < 0 ? 'earlier' : 'later'}`;
}

/** Converts a service time such as "24:20" to the clock time "00:20". */
export function formatSavedTime(schedDepTime: string): string {
  return formatServiceTime(parseServiceTime(schedDepTime) % (DAY_MS / SECOND_MS));
}

/** A response that was cached on an earlier day has that day's `isRunningToday`. */
export function isRunningToday(nextRun: NextRun, { today }: DisplayContext): boolean {
  const serviceDate = nextRun.journey?.legs[0].serviceDate;
  return nextRun.isRunningToday || (serviceDate !== undefined && serviceDate <= today);
}

/** Whether the timetable covers a day after today on which the rider travels. */
export function isNextDayPublished(
  { daysOfWeek }: Favourite,
  { network, today }: DisplayContext,
): boolean {
  const comingWeek = Array.from({ length: 7 }, (_, index) => addDays(today, index + 1));
  return comingWeek.some(
    (date) => date <= network.lastServiceDate && daysOfWeek.includes(getDayOfWeek(date)),
  );
}

/** Describes a favourite from its saved fields alone. */
function getSavedTripDisplay(trip: FavouriteTrip, { network }: DisplayContext): RunDisplay {
  const time = formatSavedTime(trip.schedDepTime);
  const route = formatRoute(trip.originId, trip.destId, network);
  return {
    event: 'departure',
    time,
    scheduledTime: time,
    line: network.getLine(trip.legs[0].lineId),
    branch: null,
    title: route,
    spokenTitle: `from ${route}`,
    status: createStatusLabel('scheduled', 'No status yet', 'neutral'),
    detail: '',
    platform: undefined,
  };
}

/** `nextRun` is undefined until the server has answered for this favourite. */
export function getFavouriteDisplay(
  favourite: Favourite,
  nextRun: NextRun | undefined,
  context: DisplayContext,
): RunDisplay {
  if (!nextRun) {
    return appendDetail(
      getSavedTripDisplay(favourite, context),
      formatDaysOfWeek(favourite.daysOfWeek),
    );
  }
  if (!nextRun.journey) {
    return {
      ...getSavedTripDisplay(favourite, context),
      status: isNextDayPublished(favourite, context)
        ? createStatusLabel('notRunning', 'Not in the timetable', 'warning')
        : createStatusLabel('notRunning', 'Timetable not published yet', 'neutral'),
    };
  }
  const display = getJourneyDisplay(nextRun.journey, 'departure', context);
  const date = getLocalDate(nextRun.journey.departAt, context.network.region.timeZone);
  const day = formatDate(date, context.today);
  const shift = formatShift(nextRun.shiftMin);
  if (!isRunningToday(nextRun, context)) {
    const status = createStatusLabel('notRunning', 'Not running today', 'neutral');
    return { ...display, status, detail: joinDetails(`Next: ${day}`, shift), platform: undefined };
  }
  const isToday = date === context.today;
  return appendDetail(display, isToday && shift ? `${shift} today` : joinDetails(day, shift));
}
