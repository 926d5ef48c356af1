import {
  createDisplayContext,
  createInstant,
  createJourney,
} from '../../../test/factories/records';
import { getLeaveAdvice } from './getLeaveAdvice';

const DELAY = {
  journey: createJourney({ status: 'delayed', delayMin: 10, boarding: { predictedTime: '08:10' } }),
  delayedLeaveAt: createInstant('07:54'),
};

const ALTERNATIVE = {
  alternativeJourney: createJourney({ boarding: { time: '08:20' } }),
  alternativeLeaveAt: createInstant('08:04'),
};

/** The advice at `time` for an 08:00 train with a `leaveAt` of 07:44. */
function getAdvice(time, runOverrides = {}, contextOverrides = {}) {
  const run = { journey: createJourney(), leaveAt: createInstant('07:44'), ...runOverrides };
  return getLeaveAdvice(
    run,
    createDisplayContext({ nowMs: Date.parse(createInstant(time)), ...contextOverrides }),
  );
}

it('gives the clock time from an hour ahead', () => {
  expect(getAdvice('06:44')).toEqual({
    headline: 'Leave at 07:44',
    detail: 'Today, for the 08:00',
  });
});

it('gives the clock time instead of a countdown when data is stale', () => {
  expect(getAdvice('07:32', {}, { freshness: 'stale' }).headline).toBe('Leave at 07:44');
});

it('says "Leave now" until the leave minute ends', () => {
  expect(getAdvice('07:44:59').headline).toBe('Leave now');
});

it('does not move the leave time for a delay', () => {
  expect(getAdvice('07:40', DELAY).detail).toBe('Leave by 07:44 for the 08:00');
});

it('gives the time that would catch a late run, as uncertain, once leaveAt has passed', () => {
  expect(getAdvice('07:45', DELAY).detail).toBe(
    'Not left yet? Leaving by 07:54 may still work, but it could make up time',
  );
});

it('gives the next trip once a late run cannot be caught', () => {
  expect(getAdvice('07:55', { ...DELAY, ...ALTERNATIVE }).detail).toBe(
    'Not left yet? Leave by 08:04 for the 08:20',
  );
});

it('counts down to the departure once leaveAt has passed', () => {
  expect(getAdvice('07:51').headline).toBe('Departs in 9 min');
});

it('gives the arrival once the run has departed', () => {
  const journey = createJourney({ boarding: { hasDeparted: true } });

  expect(getAdvice('08:05', { journey }).headline).toBe('Arrives at 08:30');
});

it('leads with a skipped stop', () => {
  const journey = createJourney({ boarding: { skipped: true } });

  expect(getAdvice('07:30', { journey }).headline).toBe('08:00 not stopping');
});

it('says so when a cancelled run has no alternative', () => {
  const journey = createJourney({ status: 'cancelled' });

  expect(getAdvice('07:30', { journey }).detail).toBe('There’s no other trip soon');
});

it('gives no arrival once the last connection is missed', () => {
  const journey = createJourney({ connectionStatus: 'missed', boarding: { hasDeparted: true } });

  expect(getAdvice('08:05', { journey }).headline).toBe('Connection missed');
});
