import { getItem } from '../getItem';
import type { GtfsStop } from './readStops';

/** Stands for a blank time, since a typed array cannot hold null. */
export const BLANK_TIME = -1;

export interface GtfsStopTime {
  lineNumber: number;
  stop: GtfsStop;
  stopSequence: number;
  /** Seconds from the start of the service date. Both times are `BLANK_TIME`, or neither is. */
  arrivalSeconds: number;
  departureSeconds: number;
  canBoard: boolean;
  canAlight: boolean;
}

const FIELD = {
  previousRowIndex: 0,
  lineNumber: 1,
  stopIndex: 2,
  stopSequence: 3,
  arrivalSeconds: 4,
  departureSeconds: 5,
  flags: 6,
} as const;
const FIELD_COUNT = Object.keys(FIELD).length;
const FLAG = { canBoard: 1, canAlight: 2 } as const;
const ROWS_PER_PAGE = 16_384;
const NO_ROW = -1;

/**
 * Holds all of stop_times.txt, whose rows can come in any order. Millions of rows would take three
 * times the memory as objects, so they are stored as integers, with one linked list per trip.
 */
export class StopTimeTable {
  private readonly pages: Int32Array[] = [];
  private readonly lastRowIndexByTrip: Int32Array;
  private rowCount = 0;

  /** `stops` is ordered by `GtfsStop.index`. */
  constructor(
    tripCount: number,
    private readonly stops: readonly GtfsStop[],
  ) {
    this.lastRowIndexByTrip = new Int32Array(tripCount).fill(NO_ROW);
  }

  addStopTime(tripIndex: number, stopTime: GtfsStopTime): void {
    const offset = (this.rowCount % ROWS_PER_PAGE) * FIELD_COUNT;
    if (offset === 0) {
      this.pages.push(new Int32Array(ROWS_PER_PAGE * FIELD_COUNT));
    }
    const page = getItem(this.pages, this.pages.length - 1);
    page[offset + FIELD.previousRowIndex] = getItem(this.lastRowIndexByTrip, tripIndex);
    page[offset + FIELD.lineNumber] = stopTime.lineNumber;
    page[offset + FIELD.stopIndex] = stopTime.stop.index;
    page[offset + FIELD.stopSequence] = stopTime.stopSequence;
    page[offset + FIELD.arrivalSeconds] = stopTime.arrivalSeconds;
    page[offset + FIELD.departureSeconds] = stopTime.departureSeconds;
    page[offset + FIELD.flags] =
      (stopTime.canBoard ? FLAG.canBoard : 0) | (stopTime.canAlight ? FLAG.canAlight : 0);
    this.lastRowIndexByTrip[tripIndex] = this.rowCount;
    this.rowCount += 1;
  }

  /** Lists a trip's rows by `stop_sequence`. */
  listStopTimes(tripIndex: number): GtfsStopTime[] {
    const stopTimes: GtfsStopTime[] = [];
    let rowIndex = getItem(this.lastRowIndexByTrip, tripIndex);
    while (rowIndex !== NO_ROW) {
      const page = getItem(this.pages, Math.floor(rowIndex / ROWS_PER_PAGE));
      const offset = (rowIndex % ROWS_PER_PAGE) * FIELD_COUNT;
      const flags = getItem(page, offset + FIELD.flags);
      stopTimes.push({
        lineNumber: getItem(page, offset + FIELD.lineNumber),
        stop: getItem(this.stops, getItem(page, offset + FIELD.stopIndex)),
        stopSequence: getItem(page, offset + FIELD.stopSequence),
        arrivalSeconds: getItem(page, offset + FIELD.arrivalSeconds),
        departureSeconds: getItem(page, offset + FIELD.departureSeconds),
        canBoard: (flags & FLAG.canBoard) !== 0,
        canAlight: (flags & FLAG.canAlight) !== 0,
      });
      rowIndex = getItem(page, offset + FIELD.previousRowIndex);
    }
    return stopTimes.sort((a, b) => a.stopSequence - b.stopSequence || a.lineNumber - b.lineNumber);
  }
}
