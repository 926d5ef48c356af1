import { getItem } from '../../collections/getItem';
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
  previousLineNumber: 0,
  stopSequence: 1,
  arrivalSeconds: 2,
  departureSeconds: 3,
  stopIndexAndFlags: 4,
} as const;
const FIELD_COUNT = Object.keys(FIELD).length;
const FLAG = { canBoard: 0b01, canAlight: 0b10 } as const;
const FLAG_BIT_COUNT = 2;
const LINES_PER_PAGE = 16_384;
/** Line numbers start at 1. */
const NO_LINE = 0;

/**
 * Holds all of stop_times.txt, whose rows can come in any order. Millions of rows would take four
 * times the memory as objects, so they are stored as integers, indexed by line number. Each row
 * links to the previous row of its trip.
 */
export class StopTimeTable {
  private readonly pages: Int32Array[] = [];
  private readonly lastLineNumbersByTrip: Int32Array;

  /** `stops` is ordered by `GtfsStop.index`. */
  constructor(
    tripCount: number,
    private readonly stops: readonly GtfsStop[],
  ) {
    this.lastLineNumbersByTrip = new Int32Array(tripCount).fill(NO_LINE);
  }

  addStopTime(tripIndex: number, stopTime: GtfsStopTime): void {
    const { lineNumber, stop, canBoard, canAlight } = stopTime;
    const pageIndex = Math.floor(lineNumber / LINES_PER_PAGE);
    const page = (this.pages[pageIndex] ??= new Int32Array(LINES_PER_PAGE * FIELD_COUNT));
    const offset = (lineNumber % LINES_PER_PAGE) * FIELD_COUNT;
    const flags = (canBoard ? FLAG.canBoard : 0) | (canAlight ? FLAG.canAlight : 0);
    page[offset + FIELD.previousLineNumber] = getItem(this.lastLineNumbersByTrip, tripIndex);
    page[offset + FIELD.stopSequence] = stopTime.stopSequence;
    page[offset + FIELD.arrivalSeconds] = stopTime.arrivalSeconds;
    page[offset + FIELD.departureSeconds] = stopTime.departureSeconds;
    page[offset + FIELD.stopIndexAndFlags] = (stop.index << FLAG_BIT_COUNT) | flags;
    this.lastLineNumbersByTrip[tripIndex] = lineNumber;
  }

  /** Lists a trip's rows by `stop_sequence`. */
  listStopTimes(tripIndex: number): GtfsStopTime[] {
    const stopTimes: GtfsStopTime[] = [];
    let lineNumber = getItem(this.lastLineNumbersByTrip, tripIndex);
    while (lineNumber !== NO_LINE) {
      const page = getItem(this.pages, Math.floor(lineNumber / LINES_PER_PAGE));
      const offset = (lineNumber % LINES_PER_PAGE) * FIELD_COUNT;
      const readField = (field: number): number => page[offset + field] ?? 0;
      const stopIndexAndFlags = readField(FIELD.stopIndexAndFlags);
      stopTimes.push({
        lineNumber,
        stop: getItem(this.stops, stopIndexAndFlags >> FLAG_BIT_COUNT),
        stopSequence: readField(FIELD.stopSequence),
        arrivalSeconds: readField(FIELD.arrivalSeconds),
        departureSeconds: readField(FIELD.departureSeconds),
        canBoard: (stopIndexAndFlags & FLAG.canBoard) !== 0,
        canAlight: (stopIndexAndFlags & FLAG.canAlight) !== 0,
      });
      lineNumber = readField(FIELD.previousLineNumber);
    }
    return stopTimes.sort((a, b) => a.stopSequence - b.stopSequence || a.lineNumber - b.lineNumber);
  }
}
