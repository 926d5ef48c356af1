import type { Schedule } from '../timetable/Schedule';

/** Selects the rail stations round-robin. The hub is omitted, because it has a feed of its own. */
export class RailStationRotation {
  private selectionCount = 0;

  takeNextStationId(schedule: Schedule): string {
    const stations = schedule.stations.filter(
      ({ isHub, modes }) => !isHub && modes.includes('train'),
    );
    const station = stations[this.selectionCount % stations.length];
    if (!station) {
      throw new Error(`Timetable ${schedule.version} has no rail station other than the hub`);
    }
    this.selectionCount += 1;
    return station.id;
  }
}
