import { findFavouriteJourney } from '../../src/favourites/findFavouriteJourney';
import { findReferencedJourney } from '../../src/journeys/findReferencedJourney';
import { resolveLiveJourney } from '../../src/journeys/resolveLiveJourney';
import { addSentEntries } from '../../src/notifications/deduplication';
import { createRuleContext } from '../../src/notifications/RuleContext';
import { listFavouriteNotifications } from '../../src/notifications/rules/listFavouriteNotifications';
import { listSubscriptionNotifications } from '../../src/notifications/rules/listSubscriptionNotifications';
import { createEmptySnapshot } from '../../src/realtime/createEmptySnapshot';
import { createFavourite } from '../factories/createFavourite';
import { createSchedule, TEST_REGION } from '../factories/createSchedule';
import { advanceState, failFeed } from '../factories/createSnapshot';
import { toInstant } from '../support/torontoTime';
import { COMMUTE_GTFS, createArrivalSubscription } from './commuteTimetable';

const PREFS = { notificationsOn: true, guaranteeAlertsOn: true, leadMin: 90 };

export function createRider(overrides = {}) {
  return { ...PREFS, sentEntries: [], ...createFavourite(overrides) };
}

/**
 * Runs the rules, without a database, after each poll, and returns every notification with its
 * `time`. `polls` maps a time for `toInstant` to feed contents, where `failedFeed` names a feed
 * whose poll then fails.
 */
function replayPolls(polls, { schedule, journey, recipient, listNotifications, guarantee }) {
  let state = { schedule, snapshot: createEmptySnapshot(0) };
  let sentEntries = [];
  return Object.entries(polls).flatMap(([time, { failedFeed, ...feeds }]) => {
    state = advanceState(state, toInstant(time), feeds);
    state = failedFeed ? failFeed(state, toInstant(time), failedFeed) : state;
    const feedNames = Object.keys(state.snapshot.feedStates);
    const context = createRuleContext(state, { guarantee, feedNames });
    const liveJourney = resolveLiveJourney(journey, context.state);
    const notifications = listNotifications(liveJourney, { ...recipient, sentEntries }, context);
    sentEntries = addSentEntries(sentEntries, notifications, state.nowMs);
    return notifications.map((notification) => ({ ...notification, time }));
  });
}

/** `options` overrides fields of the default favourite and prefs, `serviceDate` and `region`. */
export async function replayFavourite(polls, options = {}) {
  const { serviceDate = '2026-11-09', region = TEST_REGION, ...overrides } = options;
  const schedule = await createSchedule(COMMUTE_GTFS);
  const recipient = createRider(overrides);
  return replayPolls(polls, {
    schedule,
    journey: findFavouriteJourney(schedule, recipient, serviceDate),
    recipient,
    listNotifications: listFavouriteNotifications,
    guarantee: region.guarantee,
  });
}

/** Like `replayFavourite`, without the guarantee push that accompanies a cancellation. */
export function replayDisruptions(polls, options = {}) {
  return replayFavourite(polls, { guaranteeAlertsOn: false, ...options });
}

/** `options` overrides `journeyReference`, `reminderLeadMin` and prefs. */
export async function replaySubscription(polls, options = {}) {
  const { journeyReference = createArrivalSubscription().journeyReference, ...overrides } = options;
  const schedule = await createSchedule(COMMUTE_GTFS);
  return replayPolls(polls, {
    schedule,
    journey: findReferencedJourney(schedule, journeyReference),
    recipient: { ...PREFS, reminderLeadMin: 15, ...overrides },
    listNotifications: listSubscriptionNotifications,
    guarantee: TEST_REGION.guarantee,
  });
}
