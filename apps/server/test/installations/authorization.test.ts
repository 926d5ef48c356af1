import { hash } from 'node:crypto';

import { COMMUTE_GTFS } from '../notifications/commuteTimetable';
import { startTestServer } from '../support/startTestServer';
import { toInstant } from '../support/torontoTime';
import { createInstallationClient } from './createInstallationClient';
import { listRows } from './listRows';

const UNAUTHORIZED = {
  status: 401,
  body: { message: 'Authorization must be "Bearer <installSecret>" for this installId' },
};

let server;
let phone;

beforeAll(async () => {
  server = await startTestServer({ now: toInstant('07:40'), gtfs: COMMUTE_GTFS });
});

beforeEach(() => {
  phone = createInstallationClient(server.url);
});

afterAll(() => server.stop());

describe.each([
  { fault: 'no secret', authorization: null },
  { fault: 'a malformed secret', authorization: 'Bearer 1234' },
  { fault: 'a wrong secret', authorization: `Bearer ${'0'.repeat(64)}` },
])('with $fault', ({ authorization }) => {
  it.each(['putInstallation', 'deleteInstallation', 'fetchNotifications'])(
    'refuses %s and changes nothing',
    async (methodName) => {
      const client = createInstallationClient(server.url, {
        installId: phone.installId,
        authorization,
      });
      await phone.putInstallation({ revision: 5 });

      const response = await client[methodName]();

      expect(response).toEqual(UNAUTHORIZED);
      expect(await listRows(server.database, 'installations', phone)).toMatchObject([
        { revision: 5 },
      ]);
    },
  );
});

it('answers a request for the history of an unknown installation as it does a wrong secret', async () => {
  const response = await phone.fetchNotifications();

  expect(response).toEqual(UNAUTHORIZED);
});

it('answers a wrong secret for a deleted installation with 401, not 410', async () => {
  const client = createInstallationClient(server.url, { installId: phone.installId });
  await phone.putInstallation();
  await phone.deleteInstallation();

  const response = await client.putInstallation();

  expect(response).toEqual(UNAUTHORIZED);
});

it('answers a missing secret before an invalid body', async () => {
  const client = createInstallationClient(server.url, { authorization: null });

  const response = await client.putInstallation({ revision: -1 });

  expect(response).toEqual(UNAUTHORIZED);
});

it('registers only one of two secrets that race for an installId', async () => {
  const client = createInstallationClient(server.url, { installId: phone.installId });

  const responses = await Promise.all([phone.putInstallation(), client.putInstallation()]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
});

it('stores the hash of the secret', async () => {
  const secret = Buffer.alloc(32, 7);
  const client = createInstallationClient(server.url, {
    authorization: `Bearer ${secret.toString('hex')}`,
  });

  await client.putInstallation();

  const [{ secretHash }] = await listRows(server.database, 'installations', client);
  expect(secretHash.toString('hex')).toBe(hash('sha256', secret));
});
