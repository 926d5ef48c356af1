import { instantSchema } from '@departure-tracker/domain';

import type { Clock } from '../src/time/Clock';

/** Returns a clock that advances with `baseClock`, from `startTime` when that is not blank. */
export function createDevClock(baseClock: Clock, startTime = ''): Clock {
  if (startTime.trim() === '') {
    return baseClock;
  }
  if (!instantSchema.safeParse(startTime).success) {
    throw new Error(
      `DEV_START_TIME: must be an instant such as 2026-11-09T16:58:00-05:00; received ${startTime}`,
    );
  }
  const offsetMs = Date.parse(startTime) - baseClock.getNowMs();
  return { getNowMs: () => baseClock.getNowMs() + offsetMs };
}
