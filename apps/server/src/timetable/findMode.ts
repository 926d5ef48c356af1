import type { Mode } from '@departure-tracker/domain';

/** The basic route types, then the extended ones. */
const ROUTE_TYPE_RANGES: readonly { min: number; max: number; mode: Mode }[] = [
  { min: 0, max: 2, mode: 'train' }, // Tram, metro, rail
  { min: 3, max: 3, mode: 'bus' },
  { min: 5, max: 5, mode: 'train' }, // Cable tram
  { min: 7, max: 7, mode: 'train' }, // Funicular
  { min: 11, max: 11, mode: 'bus' }, // Trolleybus
  { min: 12, max: 12, mode: 'train' }, // Monorail
  { min: 100, max: 199, mode: 'train' },
  { min: 200, max: 299, mode: 'bus' }, // Coach
  { min: 300, max: 699, mode: 'train' }, // Suburban and urban railway, metro
  { min: 700, max: 899, mode: 'bus' }, // Bus, trolleybus
  { min: 900, max: 999, mode: 'train' }, // Tram
  { min: 1400, max: 1499, mode: 'train' }, // Funicular
];

/** Returns undefined for a `route_type` that is neither rail nor bus. */
export function findMode(routeType: number): Mode | undefined {
  const range = ROUTE_TYPE_RANGES.find(({ min, max }) => min <= routeType && routeType <= max);
  return Number.isInteger(routeType) ? range?.mode : undefined;
}
