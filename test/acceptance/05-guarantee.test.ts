import { createFavourite } from '../../apps/server/test/factories/createFavourite';
import { createInstallationClient } from '../../apps/server/test/installations/createInstallationClient';
import { delayTrip } from '../../apps/server/test/notifications/commuteFeeds';
import { pollAndDeliver } from '../../apps/server/test/notifications/pollAndDeliver';
import { startTestServer } from '../../apps/server/test/support/startTestServer';
import { toInstant } from '../../apps/server/test/support/torontoTime';

const GTFS = { trips: [{ id: '1000', lineId: 'LW', stops: 'OA 08:00, UN 08:30' }] };

let server;

beforeEach(async () => {
  server = await startTestServer({ now: toInstant('07:00'), gtfs: GTFS });
  await createInstallationClient(server.url).putInstallation({
    favourites: [createFavourite({ schedDepTime: '08:00' })],
  });
});

afterEach(() => server.stop());

it('sends one guarantee notification when the run arrives 16 minutes late', async () => {
  await pollAndDeliver(server, '08:46', delayTrip(16));

  expect(server.pushSender.messages).toMatchObject([
    {
      body: '08:00 arrived 16 min late and may qualify for the service guarantee. Claim by 9 December.',
      data: { kind: 'guarantee', favouriteId: createFavourite().id, tripId: '1000' },
    },
  ]);
});

it('sends no second notification for a repeated feed update', async () => {
  await pollAndDeliver(server, '08:46', delayTrip(16));

  await pollAndDeliver(server, '08:47', delayTrip(16));

  expect(server.pushSender.messages).toHaveLength(1);
});
