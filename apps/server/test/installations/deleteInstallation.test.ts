import { createFavourite } from '../factories/createFavourite';
import { delayTrip } from '../notifications/commuteFeeds';
import { COMMUTE_GTFS, createArrivalSubscription } from '../notifications/commuteTimetable';
import { pollAndDeliver } from '../notifications/pollAndDeliver';
import { startTestServer } from '../support/startTestServer';
import { toInstant } from '../support/torontoTime';
import { createInstallationClient } from './createInstallationClient';
import { listRows } from './listRows';

const INSTALLATION_TABLES = [
  'installations',
  'favourites',
  'arrivalSubscriptions',
  'notificationLog',
  'notificationHistory',
  'pushOutbox',
];

let server;
let phone;

beforeAll(async () => {
  server = await startTestServer({ now: toInstant('07:40'), gtfs: COMMUTE_GTFS });
});

beforeEach(() => {
  phone = createInstallationClient(server.url);
});

afterAll(() => server.stop());

async function listTablesWithRows() {
  const rowLists = await Promise.all(
    INSTALLATION_TABLES.map((table) => listRows(server.database, table, phone)),
  );
  return INSTALLATION_TABLES.filter((_table, index) => rowLists[index].length > 0);
}

it('removes every row of the installation, queued pushes included', async () => {
  server.pushSender.setResult({ outcome: 'temporaryFailure', reason: 'unavailable' });
  await phone.putInstallation({
    favourites: [createFavourite()],
    arrivalSubscriptions: [createArrivalSubscription()],
  });
  await pollAndDeliver(server, '07:40', delayTrip(8));
  const tablesBeforeDeletion = await listTablesWithRows();

  await phone.deleteInstallation();

  expect(tablesBeforeDeletion).toEqual(INSTALLATION_TABLES);
  expect(await listTablesWithRows()).toEqual([]);
});

it('answers a repeated DELETE with 204', async () => {
  await phone.putInstallation();
  await phone.deleteInstallation();

  const response = await phone.deleteInstallation();

  expect(response).toEqual({ status: 204, body: undefined });
});

it('answers a delayed PUT with 410', async () => {
  await phone.putInstallation({ revision: 1 });
  await phone.deleteInstallation();

  const response = await phone.putInstallation({ revision: 2 });

  expect(response.status).toBe(410);
});

it('answers a first PUT that arrives after the DELETE with 410', async () => {
  await phone.deleteInstallation();

  const response = await phone.putInstallation();

  expect(response.status).toBe(410);
});

it('recognises a deleted installId in upper case', async () => {
  const client = createInstallationClient(server.url, {
    installId: phone.installId.toUpperCase(),
    authorization: phone.authorization,
  });
  await phone.deleteInstallation();

  const response = await client.putInstallation();

  expect(response.status).toBe(410);
});

it('leaves no row when PUTs race the DELETE', async () => {
  const favourites = [createFavourite()];

  await Promise.all([
    phone.putInstallation({ revision: 1, favourites }),
    phone.deleteInstallation(),
    phone.putInstallation({ revision: 2, favourites }),
  ]);

  expect(await listTablesWithRows()).toEqual([]);
});
