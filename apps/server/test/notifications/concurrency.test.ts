import { sql } from 'kysely';

import { replaceFavourites } from '../../src/installations/replaceFavourites';
import { createFavourite } from '../factories/createFavourite';
import { createInstallationRequest } from '../factories/createInstallationRequest';
import { insertInstallation } from '../factories/insertInstallation';
import { createInstallationClient } from '../installations/createInstallationClient';
import { startTestServer } from '../support/startTestServer';
import { toInstant } from '../support/torontoTime';
import { waitUntil } from '../support/waitUntil';
import { assignPlatform, cancelTrip, delayTrip, NO_DISRUPTION } from './commuteFeeds';
import { COMMUTE_GTFS } from './commuteTimetable';
import { pollAndDeliver } from './pollAndDeliver';

let server;

beforeEach(async () => {
  server = await startTestServer({ now: toInstant('07:39'), gtfs: COMMUTE_GTFS });
});

afterEach(() => server.stop());

async function registerRider(pushToken, favourite = createFavourite()) {
  const phone = createInstallationClient(server.url);
  await phone.putInstallation({
    prefs: { pushToken, guaranteeAlertsOn: false },
    favourites: [favourite],
  });
  return phone;
}

describe('two servers on one database', () => {
  let otherServer;

  beforeEach(async () => {
    otherServer = await startTestServer({
      now: toInstant('07:39'),
      gtfs: COMMUTE_GTFS,
      databaseUrl: server.databaseProxy.url,
    });
  });

  afterEach(() => otherServer.stop());

  function listMessages() {
    return [...server.pushSender.messages, ...otherServer.pushSender.messages];
  }

  it('send each push once when both evaluate at the same time', async () => {
    const pushTokens = Array.from({ length: 30 }, (_, index) => `token-${index}`).sort();
    await Promise.all(pushTokens.map((pushToken) => registerRider(pushToken)));

    await Promise.all([
      pollAndDeliver(server, '07:40', delayTrip(8)),
      pollAndDeliver(otherServer, '07:40', delayTrip(8)),
    ]);

    const recipientTokens = listMessages().map((message) => message.to);
    expect(recipientTokens.sort()).toEqual(pushTokens);
    expect([...server.logLines, ...otherServer.logLines].filter((line) => line.err)).toEqual([]);
  });

  it('push from one for a favourite that the other accepted', async () => {
    await pollAndDeliver(otherServer, '07:40', delayTrip(8));

    await registerRider('token-1');
    await otherServer.deliverNotifications();

    expect(listMessages()).toHaveLength(1);
  });

  it('push no reversal from the one that has not polled the cancellation', async () => {
    await pollAndDeliver(otherServer, '07:39:50', NO_DISRUPTION);
    otherServer.clock.setTime(toInstant('07:40'));
    await registerRider('token-1');
    await pollAndDeliver(server, '07:40', cancelTrip());

    await otherServer.deliverNotifications();

    expect(listMessages()).toMatchObject([{ body: expect.stringContaining('cancelled') }]);
  });

  it('push no old platform from the one that has not polled the change', async () => {
    await pollAndDeliver(otherServer, '07:39:50', assignPlatform('1'));
    otherServer.clock.setTime(toInstant('07:40'));
    await pollAndDeliver(server, '07:40', assignPlatform('2'));
    await registerRider('token-1', createFavourite({ platformChangeOn: true }));
    await server.deliverNotifications();

    await otherServer.deliverNotifications();

    expect(listMessages()).toMatchObject([{ body: '08:00 leaves from platform 2.' }]);
  });
});

describe('an open transaction', () => {
  async function isQueryWaitingForRow() {
    const { rows } = await sql`
      select from pg_stat_activity
      where datname = current_database() and wait_event = 'transactionid'
    `.execute(server.database);
    return rows.length > 0;
  }

  it('has its favourite evaluated although a later transaction committed first', async () => {
    const transaction = await server.database.startTransaction().execute();
    const installId = await insertInstallation(transaction, { pushToken: 'slow' });
    await replaceFavourites(
      transaction,
      installId,
      createInstallationRequest({ favourites: [createFavourite()] }),
    );
    await registerRider('fast');
    await pollAndDeliver(server, '07:40', delayTrip(8));

    await transaction.commit().execute();
    await server.deliverNotifications();

    expect(server.pushSender.messages).toMatchObject([{ to: 'fast' }, { to: 'slow' }]);
  });

  it("does not fail other riders' pushes by deleting an installation", async () => {
    const { installId } = await registerRider('deleted');
    await registerRider('kept');
    const transaction = await server.database.startTransaction().execute();
    await transaction.deleteFrom('installations').where('installId', '=', installId).execute();

    const delivery = pollAndDeliver(server, '07:40', delayTrip(8));
    await waitUntil(isQueryWaitingForRow);
    await transaction.commit().execute();
    await delivery;

    expect(server.pushSender.messages).toMatchObject([{ to: 'kept' }]);
    expect(server.logLines.filter((line) => line.err)).toEqual([]);
  });
});
