/** Converts HH:mm, where the hour can exceed 23, to seconds from the start of the service date. */
export function parseServiceTime(serviceTime: string): number {
  return Number(serviceTime.slice(0, 2)) * 3600 + Number(serviceTime.slice(3, 5)) * 60;
}

/** The inverse of `parseServiceTime`, rounding down to the minute. */
export function formatServiceTime(serviceTimeSeconds: number): string {
  const hours = Math.floor(serviceTimeSeconds / 3600);
  const minutes = Math.floor(serviceTimeSeconds / 60) % 60;
  return `${String(hours).padStart(2, '0')}:${String(minutes).padStart(2, '0')}`;
}
