import { createMetrolinxFeeds } from '../../src/feeds/metrolinx/createMetrolinxFeeds';
import { createSchedule } from '../factories/createSchedule';
import { startMetrolinxServer } from '../fakes/startMetrolinxServer';
import { FakeClock } from '../support/FakeClock';
import { toInstant } from '../support/torontoTime';
import { fetchFeed } from './fetchFeed';

export const API_KEY = 'k3y-5ecret';

/**
 * Gives each test the Metrolinx feeds on a loopback server, at 08:00 on 2026-11-09. The returned
 * object has `server`, `clock`, `schedule` and `fetchFeed(feedName)`.
 */
export function useMetrolinxFeeds() {
  const context = {};

  beforeEach(async () => {
    const clock = new FakeClock(toInstant('08:00'));
    const server = await startMetrolinxServer({ apiKey: API_KEY, clock });
    const feeds = createMetrolinxFeeds({ apiKey: API_KEY, baseUrl: server.url });
    Object.assign(context, {
      server,
      clock,
      schedule: await createSchedule({
        trips: [{ id: '1000', lineId: 'LW', stops: 'OA 08:00, UN 08:30' }],
      }),
      fetchFeed: (feedName, schedule = context.schedule) =>
        fetchFeed(feeds, feedName, { schedule, nowMs: clock.getNowMs() }),
    });
  });

  afterEach(() => context.server.close());

  return context;
}
