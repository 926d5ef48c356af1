import type { CalendarDate } from '@departure-tracker/domain';

/** Identifies an arrival without its trip id, which changes with each service date. */
export interface ScheduledArrival {
  lineId: string;
  tripNumber: string;
  stationId: string;
  serviceDate: CalendarDate;
  /** The scheduled arrival, in seconds from the start of the service date. */
  serviceTimeSeconds: number;
}

export interface ObservedArrival extends ScheduledArrival {
  /** Negative when early. Null when a later prediction or a cancellation voids the observation. */
  delaySeconds: number | null;
}

export interface PunctualityTables {
  observedArrivals: ObservedArrival;
}
