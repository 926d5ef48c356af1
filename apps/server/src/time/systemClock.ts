import type { Clock } from './Clock';

export const systemClock: Clock = { getNowMs: () => Date.now() };
