import { createFavourite } from '../factories/createFavourite';
import { FakeFeedSource } from '../fakes/FakeFeedSource';
import { createInstallationClient } from '../installations/createInstallationClient';
import { publishAlerts } from '../notifications/commuteFeeds';
import { selectTrip } from '../notifications/commuteTimetable';
import { pollAndDeliver } from '../notifications/pollAndDeliver';
import { FakeClock } from '../support/FakeClock';
import { startTestServer } from '../support/startTestServer';
import { toInstant } from '../support/torontoTime';
import { readFeedFile } from './readFeedFile';

let server;

beforeAll(async () => {
  const clock = new FakeClock(toInstant('2026-11-07 12:00'));
  const feedSource = new FakeFeedSource(readFeedFile('gtfs/GO-GTFS-20261104.zip'), clock);
  const testServer = await startTestServer({ gtfs: { trips: [] }, clock, feedSource });
  server = { ...testServer, clock, feedSource };
}, 300_000);

afterAll(() => server.stop());

it('pushes for a Lakeshore East train on Monday, but not during the closure on Saturday', async () => {
  const favourite = createFavourite({
    ...selectTrip('17:22', 'LE 9227'),
    originId: 'SC',
    destId: 'UN',
    daysOfWeek: [1, 6],
  });
  await createInstallationClient(server.url).putInstallation({ favourites: [favourite] });

  await pollAndDeliver(server, '2026-11-07 17:00', publishAlerts({ lineIds: ['LE'] }));
  await pollAndDeliver(server, '2026-11-09 17:00', publishAlerts({ lineIds: ['LE'] }));

  expect(server.pushSender.messages).toMatchObject([
    { title: 'Scarborough to Union Station', data: { tripId: '20261109-LE-9227' } },
  ]);
});
