import { sql } from 'kysely';

import { createFavourite } from '../factories/createFavourite';
import { createInstallationClient } from '../installations/createInstallationClient';
import { listRows } from '../installations/listRows';
import { startTestServer } from '../support/startTestServer';
import { toInstant } from '../support/torontoTime';
import { cancelTrip, delayTrip, LISTED_CANCELLATION, NO_DISRUPTION } from './commuteFeeds';
import { COMMUTE_GTFS } from './commuteTimetable';
import { pollAndDeliver } from './pollAndDeliver';

let server;
let phone;

beforeEach(async () => {
  server = await startTestServer({ now: toInstant('05:00'), gtfs: COMMUTE_GTFS });
  phone = createInstallationClient(server.url);
  await phone.putInstallation({ favourites: [createFavourite()] });
});

afterEach(() => server.stop());

async function repeatPoll(pollCount, localTime, feeds) {
  for (let index = 0; index < pollCount; index += 1) {
    await pollAndDeliver(server, localTime, feeds);
  }
}

describe('with a restart', () => {
  it('pushes once for 30 evaluations of one disruption', async () => {
    await repeatPoll(15, '07:40', delayTrip(8));
    await server.restart();
    await repeatPoll(15, '07:41', delayTrip(8));

    expect(server.pushSender.messages).toHaveLength(1);
  });

  it('measures the growth of a delay from the push before the restart', async () => {
    await pollAndDeliver(server, '08:20', delayTrip(5));
    await pollAndDeliver(server, '08:21', delayTrip(12));

    await server.restart();
    await pollAndDeliver(server, '08:22', delayTrip(15));

    expect(server.pushSender.messages).toMatchObject([
      { body: '08:00 delayed 5 min. Arrives 08:35.' },
      { body: '08:00 delayed 15 min. Arrives 08:45.' },
    ]);
  });

  it('pushes the reversal of a cancellation that was pushed before the restart', async () => {
    await pollAndDeliver(server, '07:40', cancelTrip());
    server.clock.setTime(toInstant('07:45'));
    server.feedSource.setFeeds(NO_DISRUPTION);

    await server.restart();
    await server.deliverNotifications();

    expect(server.pushSender.messages.at(-1).body).toContain('running again');
  });

  it('pushes no reversal without a stored snapshot or an answer from the cancellations feed', async () => {
    await pollAndDeliver(server, '07:40', LISTED_CANCELLATION);
    // Deleting the row is not enough, because the shutdown saves the snapshot again.
    await sql`drop table realtime_snapshots`.execute(server.database);
    server.feedSource.setFailure('cancellations');

    await server.restart();
    await server.deliverNotifications();

    expect(server.pushSender.messages).toMatchObject([
      { body: expect.stringContaining('08:00 cancelled') },
      { data: { kind: 'guarantee' } },
    ]);
  });

  it('judges the guarantee for a run that leaves the feed during the restart', async () => {
    await pollAndDeliver(server, '08:45', delayTrip(16));
    server.clock.setTime(toInstant('08:46:30'));
    server.feedSource.setFeeds(NO_DISRUPTION);

    await server.restart();
    await server.deliverNotifications();

    expect(server.pushSender.messages).toMatchObject([{ data: { kind: 'guarantee' } }]);
  });
});

describe('with PostgreSQL unreachable', () => {
  it.each(['putInstallation', 'deleteInstallation', 'fetchNotifications'])(
    'answers %s with 503',
    async (methodName) => {
      server.databaseProxy.disconnect();

      const response = await phone[methodName]();

      expect(response.status).toBe(503);
    },
  );

  it('logs the failed evaluation', async () => {
    server.databaseProxy.disconnect();

    await pollAndDeliver(server, '07:40', delayTrip(8));

    expect(server.logLines).toContainEqual(
      expect.objectContaining({ msg: 'Notification evaluation failed' }),
    );
  });

  it('pushes once PostgreSQL is back', async () => {
    await pollAndDeliver(server, '07:39', NO_DISRUPTION);
    server.databaseProxy.disconnect();
    await pollAndDeliver(server, '07:40', delayTrip(8));

    server.databaseProxy.restore();
    await repeatPoll(2, '07:41', delayTrip(8));

    expect(server.pushSender.messages).toHaveLength(1);
  });
});

it('pushes at the next evaluation when the outbox has refused the row', async () => {
  await sql`alter table push_outbox add constraint refuse_rows check (false)`.execute(
    server.database,
  );
  await pollAndDeliver(server, '07:40', delayTrip(8));

  await sql`alter table push_outbox drop constraint refuse_rows`.execute(server.database);
  await pollAndDeliver(server, '07:41', delayTrip(8));

  expect(server.pushSender.messages).toHaveLength(1);
  expect(await listRows(server.database, 'notificationHistory', phone)).toHaveLength(1);
});
