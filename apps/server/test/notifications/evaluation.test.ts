import { randomUUID } from 'node:crypto';

import { createFavourite } from '../factories/createFavourite';
import { createGtfsArchive } from '../factories/createGtfsArchive';
import { createInstallationClient } from '../installations/createInstallationClient';
import { startTestServer } from '../support/startTestServer';
import { toInstant } from '../support/torontoTime';
import { waitUntil } from '../support/waitUntil';
import {
  assignPlatform,
  cancelTrip,
  delayTrip,
  LINE_ALERT,
  LISTED_CANCELLATION,
  NO_DISRUPTION,
} from './commuteFeeds';
import { COMMUTE_GTFS, createArrivalSubscription, selectTrip } from './commuteTimetable';
import { pollAndDeliver } from './pollAndDeliver';

let server;
let phone;

beforeEach(async () => {
  server = await startTestServer({ now: toInstant('05:00'), gtfs: COMMUTE_GTFS });
  phone = createInstallationClient(server.url);
});

afterEach(() => server.stop());

it('pushes after a new snapshot', async () => {
  await phone.putInstallation({ favourites: [createFavourite()] });
  server.clock.setTime(toInstant('07:40'));
  server.feedSource.setFeeds(delayTrip(8));

  await server.pollFeeds();

  expect(await waitUntil(() => server.pushSender.messages[0])).toMatchObject({
    data: { kind: 'disruption' },
  });
});

it('pushes a reminder without a new snapshot', async () => {
  await phone.putInstallation({ favourites: [createFavourite({ departureReminderOn: true })] });
  await pollAndDeliver(server, '07:00', NO_DISRUPTION);

  server.clock.setTime(toInstant('07:44'));
  await server.deliverNotifications();

  expect(server.pushSender.messages).toMatchObject([{ body: 'Leave now for the 08:00.' }]);
});

it('pushes a continuing alert once on each service date', async () => {
  await phone.putInstallation({ favourites: [createFavourite()] });

  await pollAndDeliver(server, '2026-11-09 07:40', LINE_ALERT);
  await pollAndDeliver(server, '2026-11-10 07:40', LINE_ALERT);

  expect(server.pushSender.messages).toMatchObject([
    { data: { serviceDate: '2026-11-09' } },
    { data: { serviceDate: '2026-11-10' } },
  ]);
});

it.each([
  { trip: selectTrip('24:20', 'LW 2420'), serviceDate: '2026-11-09' },
  { trip: selectTrip('00:30', 'LW 0030'), serviceDate: '2026-11-10' },
])('pushes once across midnight for the $trip.schedDepTime', async ({ trip, serviceDate }) => {
  await phone.putInstallation({ favourites: [createFavourite(trip)] });

  await pollAndDeliver(server, '2026-11-09 23:55', LINE_ALERT);
  await pollAndDeliver(server, '2026-11-10 00:05', LINE_ALERT);

  const { body } = await phone.fetchNotifications();
  expect(body.notifications).toMatchObject([
    { serviceDate, sentAt: toInstant('2026-11-09 23:55') },
  ]);
});

it('pushes for a weekday-only train on the eve of a holiday, but not on the holiday', async () => {
  await phone.putInstallation({ favourites: [createFavourite(selectTrip('06:00', 'LW 0600'))] });

  await pollAndDeliver(server, '2026-12-24 05:40', LINE_ALERT);
  await pollAndDeliver(server, '2026-12-25 05:40', LINE_ALERT);

  expect(server.pushSender.messages).toMatchObject([{ data: { serviceDate: '2026-12-24' } }]);
});

it('judges the guarantee for a run that reappears 5 hours late', async () => {
  await phone.putInstallation({ favourites: [createFavourite()] });
  await pollAndDeliver(server, '09:00', NO_DISRUPTION);

  await pollAndDeliver(server, '13:30', delayTrip(300));

  expect(server.pushSender.messages).toMatchObject([{ data: { kind: 'guarantee' } }]);
});

it('judges the guarantee for a cancellation that is listed after the scheduled arrival', async () => {
  await phone.putInstallation({ favourites: [createFavourite()] });
  await pollAndDeliver(server, '08:35', NO_DISRUPTION);

  await pollAndDeliver(server, '08:40', LISTED_CANCELLATION);

  expect(server.pushSender.messages).toMatchObject([{ data: { kind: 'guarantee' } }]);
});

it('follows a favourite into a new timetable', async () => {
  await phone.putInstallation({ favourites: [createFavourite({ schedDepTime: '08:00' })] });
  await pollAndDeliver(server, '07:30', NO_DISRUPTION);
  server.feedSource.setArchive(
    createGtfsArchive({ trips: [{ id: '1000', lineId: 'LW', stops: 'OA 07:58, UN 08:28' }] }),
  );

  await server.refreshTimetable();
  await pollAndDeliver(server, '07:40', LINE_ALERT);

  expect(server.pushSender.messages).toMatchObject([
    { body: '07:58 may be affected: Signal problem.' },
  ]);
});

it('ignores a favourite and a subscription that the timetable does not have', async () => {
  const journeyReference = {
    tripId: 'unknown',
    serviceDate: '0000-01-01',
    originId: 'OA',
    destId: 'UN',
  };
  await phone.putInstallation({
    favourites: [createFavourite({ id: randomUUID(), originId: 'unknown' }), createFavourite()],
    arrivalSubscriptions: [createArrivalSubscription({ journeyReference })],
  });

  await pollAndDeliver(server, '07:40', LINE_ALERT);

  expect(server.pushSender.messages).toHaveLength(1);
  expect(server.logLines.filter((line) => line.err)).toEqual([]);
});

it('pushes the platform of the new boarding stop of an edited favourite', async () => {
  const favourite = createFavourite({ originId: 'OA', platformChangeOn: true });
  const edit = { originId: 'CL', schedDepTime: '08:08', platformChangeOn: true };
  await phone.putInstallation({ revision: 1, favourites: [favourite] });
  await pollAndDeliver(server, '07:40', assignPlatform('2', 'OA'));

  await phone.putInstallation({ revision: 2, favourites: [createFavourite(edit)] });
  await pollAndDeliver(server, '07:41', assignPlatform('3', 'CL'));

  expect(server.pushSender.messages).toMatchObject([
    { body: '08:00 leaves from platform 2.' },
    { body: '08:08 leaves from platform 3.' },
  ]);
});

describe('during a disruption', () => {
  it('pushes for a favourite that is saved', async () => {
    await pollAndDeliver(server, '07:40', delayTrip(8));

    await phone.putInstallation({ favourites: [createFavourite()] });
    await server.deliverNotifications();

    expect(server.pushSender.messages).toHaveLength(1);
  });

  it.each([{ pushToken: null }, { notificationsOn: false }, { leadMin: 30 }])(
    'pushes once prefs no longer have %j',
    async (prefs) => {
      await phone.putInstallation({ revision: 1, prefs, favourites: [createFavourite()] });
      await pollAndDeliver(server, '07:00', delayTrip(8));
      const pushCountBeforeChange = server.pushSender.messages.length;

      await phone.putInstallation({ revision: 2, favourites: [createFavourite()] });
      await server.deliverNotifications();

      expect(pushCountBeforeChange).toBe(0);
      expect(server.pushSender.messages).toHaveLength(1);
    },
  );

  it('pushes no update for a favourite that is deleted', async () => {
    await phone.putInstallation({ revision: 1, favourites: [createFavourite()] });
    await pollAndDeliver(server, '07:40', delayTrip(8));

    await phone.putInstallation({ revision: 2, favourites: [] });
    await pollAndDeliver(server, '07:41', delayTrip(20));

    expect(server.pushSender.messages).toHaveLength(1);
  });

  it('repeats no push for a favourite that is deleted and restored', async () => {
    await phone.putInstallation({ revision: 1, favourites: [createFavourite()] });
    await pollAndDeliver(server, '07:40', delayTrip(8));

    await phone.putInstallation({ revision: 2, favourites: [] });
    await phone.putInstallation({ revision: 3, favourites: [createFavourite()] });
    await pollAndDeliver(server, '07:41', delayTrip(8));

    expect(server.pushSender.messages).toHaveLength(1);
  });

  it('pushes no reversal for a favourite that is moved from a cancelled train to another', async () => {
    const prefs = { guaranteeAlertsOn: false };
    await phone.putInstallation({ revision: 1, prefs, favourites: [createFavourite()] });
    await pollAndDeliver(server, '07:40', cancelTrip('1000'));

    await phone.putInstallation({
      revision: 2,
      prefs,
      favourites: [createFavourite(selectTrip('08:10', 'LW 1002'))],
    });
    await pollAndDeliver(server, '07:41', cancelTrip('1000'));

    expect(server.pushSender.messages).toHaveLength(1);
  });
});
