import { timeoutManager } from '@tanstack/react-query';

const pollsById = new Map();
let lastPollId = 0;

timeoutManager.setTimeoutProvider({
  // Cache expiry is days away, and must not keep the process alive.
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval: (runPoll, intervalMs) => {
    lastPollId += 1;
    pollsById.set(lastPollId, { runPoll, intervalMs });
    return lastPollId;
  },
  clearInterval: (pollId) => pollsById.delete(pollId),
});

/** Lists the interval of each query that is polling. Polls run only through `triggerPolls`. */
export function listPollIntervalsMs() {
  return [...pollsById.values()].map(({ intervalMs }) => intervalMs);
}

export function triggerPolls() {
  [...pollsById.values()].forEach(({ runPoll }) => runPoll());
}
