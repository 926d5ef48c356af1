import { createFavourite } from '../../../test/factories/createFavourite';
import { createSchedule, TEST_REGION } from '../../../test/factories/createSchedule';
import { createState } from '../../../test/factories/createSnapshot';
import { assignPlatform, delayTrip, NO_DISRUPTION } from '../../../test/notifications/commuteFeeds';
import { COMMUTE_GTFS } from '../../../test/notifications/commuteTimetable';
import { createRider } from '../../../test/notifications/replayPolls';
import { toInstant } from '../../../test/support/torontoTime';
import { findFavouriteJourney } from '../../favourites/findFavouriteJourney';
import { createRuleContext } from '../RuleContext';
import { FavouriteRun } from './FavouriteRun';

const ALL_LEAD_TIMES = { fromLeadMin: 30, toLeadMin: 180 };
const SENT_DELAY = { deduplicationKey: 'delay', delayMin: 8, sentAtMs: 0 };

let schedule;
let run;

beforeEach(async () => {
  schedule = await createSchedule(COMMUTE_GTFS);
  run = new FavouriteRun(
    'trip-key',
    findFavouriteJourney(schedule, createFavourite(), '2026-11-09'),
  );
});

function findDueSelection(localTime, feeds) {
  const state = createState(schedule, toInstant(localTime), feeds);
  const settings = { guarantee: TEST_REGION.guarantee, feedNames: ['tripUpdates'] };
  return run.findDueSelection(createRuleContext(state, settings));
}

it('selects every rider until the riders have been read', () => {
  const selection = findDueSelection('07:40', NO_DISRUPTION);

  expect(selection).toMatchObject(ALL_LEAD_TIMES);
});

it('reads no rider of a run that had arrived on time when it was first seen', () => {
  const selection = findDueSelection('08:46', NO_DISRUPTION);

  expect(selection).toBeUndefined();
});

it('reads every rider of a run that had arrived 16 minutes late when it was first seen', () => {
  const selection = findDueSelection('08:46', delayTrip(16));

  expect(selection).toMatchObject(ALL_LEAD_TIMES);
});

it('selects only the lead times for which a push is due', () => {
  run.replaceCohorts(ALL_LEAD_TIMES, [
    createRider({ leadMin: 30 }),
    createRider({ leadMin: 60 }),
    createRider({ leadMin: 90, sentEntries: [SENT_DELAY] }),
  ]);

  const selection = findDueSelection('07:00', delayTrip(8));

  expect(selection).toMatchObject({ fromLeadMin: 60, toLeadMin: 60 });
});

it('keeps the cohorts outside a replaced selection', () => {
  run.replaceCohorts(ALL_LEAD_TIMES, [createRider({ leadMin: 30 }), createRider({ leadMin: 60 })]);

  run.replaceCohorts({ fromLeadMin: 60, toLeadMin: 60 }, []);

  expect(findDueSelection('07:40', delayTrip(8))).toMatchObject({ fromLeadMin: 30, toLeadMin: 30 });
});

it.each([
  [{ notificationsOn: false }, '07:00', delayTrip(8)],
  [{ daysOfWeek: [2] }, '07:00', delayTrip(8)],
  [{ leadMin: 30 }, '07:00', delayTrip(8)],
  [{ alertsOn: false }, '07:00', delayTrip(8)],
  [{ sentEntries: [SENT_DELAY] }, '07:00', delayTrip(8)],
  [{ guaranteeAlertsOn: false }, '08:46', delayTrip(16)],
  [{ platformChangeOn: false }, '07:00', assignPlatform('2')],
  [{ departureReminderOn: false }, '07:44', NO_DISRUPTION],
  [{ accessTimeMin: 5 }, '07:44', NO_DISRUPTION],
])(
  'does not let a rider with %j stand for one whose push is due',
  (difference, localTime, feeds) => {
    const dueRider = createRider({ platformChangeOn: true, departureReminderOn: true });
    const otherRider = { ...dueRider, ...difference };
    run.replaceCohorts(ALL_LEAD_TIMES, [otherRider, dueRider, otherRider]);

    const selection = findDueSelection(localTime, feeds);

    expect(selection).toBeDefined();
  },
);
