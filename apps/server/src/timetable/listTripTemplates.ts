import type { Service, TripTemplate } from './Timetable';

/** Lists each template once, however many trips share it. */
export function listTripTemplates(services: readonly Service[]): TripTemplate[] {
  return [...new Set(services.flatMap((service) => [...service.templatesByTripId.values()]))];
}
