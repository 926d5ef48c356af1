import { getItem } from '../collections/getItem';
import type { SectionState } from './getProgress';
import type { LiveCall } from './resolveLiveCall';

/**
 * Describes a whole run from all its calls. It goes from the first to the last call that it does not
 * skip, and takes its delay from its next arrival or departure.
 */
export function getRunState(liveCalls: readonly LiveCall[]): SectionState {
  const servedCalls = liveCalls.filter(({ isSkipped }) => !isSkipped);
  const calls = servedCalls.length > 0 ? servedCalls : liveCalls;
  const lastCall = getItem(calls, calls.length - 1);
  const nextCall = lastCall.isArrivalObserved
    ? lastCall
    : (calls.find(({ hasDeparted }) => !hasDeparted) ?? lastCall);
  const hasStarted = nextCall !== calls[0];
  const isDepartureNext = nextCall !== lastCall && (!hasStarted || nextCall.isReached);
  return {
    isCancelled: nextCall.liveRun.isCancelled,
    hasStarted,
    isCompleted: nextCall === lastCall && lastCall.isReached,
    delaySeconds: isDepartureNext ? nextCall.departureDelaySeconds : nextCall.arrivalDelaySeconds,
  };
}
