import { createFavourite } from '../factories/createFavourite';
import { createInstallationClient } from '../installations/createInstallationClient';
import { startTestServer } from '../support/startTestServer';
import { toInstant } from '../support/torontoTime';
import { cancelTrip, delayTrip, LINE_ALERT, publishAlerts } from './commuteFeeds';
import { COMMUTE_GTFS, createArrivalSubscription, selectTrip } from './commuteTimetable';
import { pollAndDeliver } from './pollAndDeliver';

let server;
let phone;

beforeEach(async () => {
  server = await startTestServer({ now: toInstant('05:00'), gtfs: COMMUTE_GTFS });
  phone = createInstallationClient(server.url);
});

afterEach(() => server.stop());

/** The bodies that a phone shows once each push has replaced the last with its collapse id. */
function listTrayBodies() {
  return [
    ...new Map(
      server.pushSender.messages.map(({ collapseId, body }) => [collapseId, body]),
    ).values(),
  ];
}

it('addresses a push and references both legs of its journey', async () => {
  const favourite = createFavourite({
    ...selectTrip('08:00', 'LW 1000', 'LE 9000'),
    destId: 'PIN',
  });
  await phone.putInstallation({ prefs: { pushToken: 'token-7' }, favourites: [favourite] });

  await pollAndDeliver(server, '08:25', delayTrip(20));

  expect(server.pushSender.messages).toEqual([
    {
      to: 'token-7',
      title: 'Oakville to Pickering',
      body: '08:00 delayed 20 min. Arrives 09:30.',
      data: {
        kind: 'disruption',
        favouriteId: favourite.id,
        tripId: '1000',
        serviceDate: '2026-11-09',
        originId: 'OA',
        destId: 'PIN',
        onwardTripId: '9000',
        onwardServiceDate: '2026-11-09',
      },
      collapseId: expect.stringMatching(/^[\w-]{1,64}$/),
      expiresAtMs: Date.parse(toInstant('09:30')),
    },
  ]);
});

it('names the subscription in each push for a watched arrival', async () => {
  const subscription = createArrivalSubscription({ leadMin: 15 });
  await phone.putInstallation({ arrivalSubscriptions: [subscription] });

  await pollAndDeliver(server, '08:10', delayTrip(8));
  await pollAndDeliver(server, '08:23', delayTrip(8));
  await pollAndDeliver(server, '08:24', delayTrip(8));

  expect(server.pushSender.messages).toMatchObject([
    { data: { kind: 'disruption', subscriptionId: subscription.id } },
    { data: { kind: 'arrivalReminder', subscriptionId: subscription.id } },
  ]);
});

it('leaves two notifications in the tray after alert A, alert B and an update to A', async () => {
  const alertA = { id: 'A', header: 'Signal problem' };
  const alertB = { id: 'B', header: 'Crowding' };
  await phone.putInstallation({ favourites: [createFavourite()] });

  await pollAndDeliver(server, '07:40', publishAlerts(alertA));
  await pollAndDeliver(server, '07:41', publishAlerts(alertA, alertB));
  await pollAndDeliver(
    server,
    '07:42',
    publishAlerts({ id: 'A2', parentId: 'A', header: 'Crews on site' }, alertB),
  );

  expect(listTrayBodies()).toEqual([
    '08:00 may be affected: Signal problem.',
    '08:00 may be affected: Crowding.',
  ]);
});

it('replaces a delay in the tray with the cancellation, but not with the guarantee', async () => {
  await phone.putInstallation({ favourites: [createFavourite()] });

  await pollAndDeliver(server, '07:40', delayTrip(8));
  await pollAndDeliver(server, '07:41', cancelTrip());

  expect(listTrayBodies()).toEqual([
    '08:00 cancelled. Next: 08:10, arrives 08:40.',
    expect.stringContaining('may qualify'),
  ]);
});

it('delivers an alert with a NUL and 10,000 characters as 300 printable ones', async () => {
  await phone.putInstallation({ favourites: [createFavourite()] });

  await pollAndDeliver(
    server,
    '07:40',
    publishAlerts({ header: 'Signal\u0000'.padEnd(10_000, 'x') }),
  );

  expect(listTrayBodies()).toEqual([`${'08:00 may be affected: Signal '.padEnd(299, 'x')}…`]);
});

it('delivers a push that is due at the scheduled arrival', async () => {
  await phone.putInstallation({ favourites: [createFavourite()] });

  await pollAndDeliver(server, '08:30', LINE_ALERT);

  expect(server.pushSender.messages).toMatchObject([
    { expiresAtMs: Date.parse(toInstant('08:31')) },
  ]);
});
