import { createFavourite } from '../../apps/server/test/factories/createFavourite';
import { createInstallationClient } from '../../apps/server/test/installations/createInstallationClient';
import { LINE_ALERT } from '../../apps/server/test/notifications/commuteFeeds';
import { pollAndDeliver } from '../../apps/server/test/notifications/pollAndDeliver';
import { startTestServer } from '../../apps/server/test/support/startTestServer';
import { toInstant } from '../../apps/server/test/support/torontoTime';

const SATURDAY = '2026-11-07';
const MONDAY = '2026-11-09';
const GTFS = {
  trips: [{ id: '1000', lineId: 'LW', stops: 'OA 09:00, UN 09:30', serviceId: 'daily' }],
};

let server;

beforeEach(async () => {
  server = await startTestServer({ now: toInstant(`${SATURDAY} 07:00`), gtfs: GTFS });
  await createInstallationClient(server.url).putInstallation({
    prefs: { leadMin: 90 },
    favourites: [createFavourite({ schedDepTime: '09:00', daysOfWeek: [1, 2, 3, 4, 5] })],
  });
});

afterEach(() => server.stop());

it('sends no push for an alert on Saturday', async () => {
  await pollAndDeliver(server, `${SATURDAY} 08:00`, LINE_ALERT);

  expect(server.pushSender.messages).toEqual([]);
});

it('sends exactly one push for the same alert on Monday at 08:00', async () => {
  await pollAndDeliver(server, `${SATURDAY} 08:00`, LINE_ALERT);

  await pollAndDeliver(server, `${MONDAY} 08:00`, LINE_ALERT);
  await pollAndDeliver(server, `${MONDAY} 08:01`, LINE_ALERT);

  expect(server.pushSender.messages).toMatchObject([
    {
      title: 'Oakville to Union Station',
      body: '09:00 may be affected: Signal problem.',
      data: {
        kind: 'disruption',
        favouriteId: createFavourite().id,
        tripId: '1000',
        serviceDate: MONDAY,
      },
    },
  ]);
});
