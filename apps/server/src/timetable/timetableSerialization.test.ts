import { createTimetable } from '../../test/factories/createSchedule';
import { buildSchedule } from './buildSchedule';
import { deserializeTimetable, serializeTimetable } from './timetableSerialization';

function listHubArrivals(timetable) {
  return buildSchedule([timetable]).findServiceDay('2026-11-09').listArrivals('UN');
}

describe('deserializeTimetable', () => {
  const trips = Array.from({ length: 250 }, (_, index) => ({
    id: `trip-${index}`,
    lineId: 'LW',
    stops: 'OA 08:00, UN 08:30',
  }));

  it('restores every trip of a timetable that spans several batches', async () => {
    const timetable = await createTimetable({ trips });

    const restoredTimetable = await deserializeTimetable(serializeTimetable(timetable));

    expect(listHubArrivals(restoredTimetable)).toEqual(listHubArrivals(timetable));
  });

  it('keeps a pattern shared between batches', async () => {
    const bytes = serializeTimetable(await createTimetable({ trips }));

    const arrivals = listHubArrivals(await deserializeTimetable(bytes));

    expect(new Set(arrivals.map(({ run }) => run.trip.pattern)).size).toBe(1);
  });
});
