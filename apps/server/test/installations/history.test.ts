import { DAY_MS, notificationsResponseSchema } from '@departure-tracker/domain';
import { sql } from 'kysely';

import { createFavourite } from '../factories/createFavourite';
import { TEST_REGION } from '../factories/createSchedule';
import { delayTrip, publishAlerts } from '../notifications/commuteFeeds';
import { COMMUTE_GTFS } from '../notifications/commuteTimetable';
import { pollAndDeliver } from '../notifications/pollAndDeliver';
import { startTestServer } from '../support/startTestServer';
import { toInstant } from '../support/torontoTime';
import { createInstallationClient } from './createInstallationClient';

let server;
let phone;

beforeEach(async () => {
  server = await startTestServer({ now: toInstant('05:00'), gtfs: COMMUTE_GTFS });
  phone = createInstallationClient(server.url);
  await phone.putInstallation({ revision: 1, favourites: [createFavourite()] });
});

afterEach(() => server.stop());

it('lists each push, newest first, with the claim of a guarantee', async () => {
  await pollAndDeliver(server, '08:20', delayTrip(16));
  await pollAndDeliver(server, '08:46', delayTrip(16));

  const { body } = await phone.fetchNotifications();

  expect(notificationsResponseSchema.parse(body).notifications).toMatchObject([
    {
      kind: 'guarantee',
      favouriteId: createFavourite().id,
      serviceDate: '2026-11-09',
      sentAt: toInstant('08:46'),
      title: 'Oakville to Union Station',
      claimUrl: TEST_REGION.guarantee.claimUrl,
      claimDeadline: '2026-12-09',
    },
    {
      kind: 'disruption',
      body: '08:00 delayed 16 min. Arrives 08:46.',
      claimUrl: null,
      claimDeadline: null,
    },
  ]);
});

it('has one entry for a push that reports two disruptions', async () => {
  await pollAndDeliver(server, '07:40', publishAlerts({ id: 'A' }, { id: 'B' }));

  const { body } = await phone.fetchNotifications();

  expect(body.notifications).toHaveLength(1);
});

it('keeps the entries of a deleted favourite', async () => {
  await pollAndDeliver(server, '07:40', delayTrip(8));
  await phone.putInstallation({ revision: 2, favourites: [] });

  const { body } = await phone.fetchNotifications();

  expect(body.notifications).toHaveLength(1);
});

it('omits entries that are older than 30 days', async () => {
  await pollAndDeliver(server, '07:39', publishAlerts({ id: 'A' }));
  await pollAndDeliver(server, '07:40', publishAlerts({ id: 'B' }));
  server.clock.advanceBy(30 * DAY_MS);

  const { body } = await phone.fetchNotifications();

  expect(body.notifications).toMatchObject([{ sentAt: toInstant('07:40') }]);
});

it("omits another installation's entries", async () => {
  const otherPhone = createInstallationClient(server.url);
  await otherPhone.putInstallation({ prefs: { pushToken: 'other' } });
  await pollAndDeliver(server, '07:40', delayTrip(8));

  const { body } = await otherPhone.fetchNotifications();

  expect(body.notifications).toEqual([]);
});

it('lists at most 1,000 entries', async () => {
  await sql`
    insert into notification_history (install_id, service_date, kind, title, body, sent_at)
    select ${phone.installId}, '2026-11-09', 'disruption', 'Title', 'Body', ${toInstant('05:00')}
    from generate_series(1, 1001)
  `.execute(server.database);

  const { body } = await phone.fetchNotifications();

  expect(body.notifications).toHaveLength(1000);
});
