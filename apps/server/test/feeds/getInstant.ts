/** Returns the ISO instant of a Toronto winter `time`, by default on Monday 2026-11-09. */
export function getInstant(time, date = '2026-11-09') {
  return `${date}T${time}-05:00`;
}
