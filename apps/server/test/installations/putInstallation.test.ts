import { randomUUID } from 'node:crypto';

import { createFavourite } from '../factories/createFavourite';
import { COMMUTE_GTFS, createArrivalSubscription } from '../notifications/commuteTimetable';
import { startTestServer } from '../support/startTestServer';
import { toInstant } from '../support/torontoTime';
import { createInstallationClient } from './createInstallationClient';
import { listRows } from './listRows';

let server;
let phone;

beforeAll(async () => {
  server = await startTestServer({ now: toInstant('07:40'), gtfs: COMMUTE_GTFS });
});

beforeEach(() => {
  phone = createInstallationClient(server.url);
});

afterAll(() => server.stop());

function createFavourites(favouriteCount) {
  return Array.from({ length: favouriteCount }, (_, index) =>
    createFavourite({ id: randomUUID(), destId: `station-${index}` }),
  );
}

describe('revisions', () => {
  it('answers a first PUT with its revision', async () => {
    const response = await phone.putInstallation({ revision: 3 });

    expect(response).toEqual({ status: 200, body: { revision: 3 } });
  });

  it('accepts a repeated PUT without rewriting the favourites', async () => {
    await phone.putInstallation({ revision: 3, favourites: [createFavourite()] });
    const rows = await listRows(server.database, 'favourites', phone);

    const response = await phone.putInstallation({ revision: 3, favourites: [createFavourite()] });

    expect(response.status).toBe(200);
    expect(await listRows(server.database, 'favourites', phone)).toEqual(rows);
  });

  it('replaces the favourites at a higher revision', async () => {
    await phone.putInstallation({ revision: 3, favourites: createFavourites(2) });

    await phone.putInstallation({ revision: 4, favourites: [createFavourite({ destId: 'CL' })] });

    expect(await listRows(server.database, 'favourites', phone)).toMatchObject([
      { trip: { destId: 'CL' } },
    ]);
  });

  it('refuses a lower revision with the stored one, and keeps the favourites', async () => {
    await phone.putInstallation({ revision: 3, favourites: [createFavourite()] });

    const response = await phone.putInstallation({ revision: 2, favourites: [] });

    expect(response).toEqual({
      status: 409,
      body: { message: 'revision: must be at least 3; received 2', revision: 3 },
    });
    expect(await listRows(server.database, 'favourites', phone)).toHaveLength(1);
  });

  it('keeps the highest of concurrent revisions', async () => {
    const revisions = [3, 1, 6, 2, 5, 4];

    await Promise.all(
      revisions.map((revision) =>
        phone.putInstallation({
          revision,
          favourites: [createFavourite({ accessTimeMin: revision })],
        }),
      ),
    );

    expect(await listRows(server.database, 'favourites', phone)).toMatchObject([
      { accessTimeMin: 6 },
    ]);
  });
});

describe('validation', () => {
  it('accepts 20 favourites', async () => {
    const response = await phone.putInstallation({ favourites: createFavourites(20) });

    expect(response.status).toBe(200);
  });

  it.each([
    {
      fault: '21 favourites',
      request: { favourites: createFavourites(21) },
      expectedText: 'favourites:',
    },
    {
      fault: 'the same trip twice',
      request: { favourites: [createFavourite(), createFavourite({ id: randomUUID() })] },
      expectedText: 'favourites[1]: Already in favourites',
    },
    {
      fault: 'the same train at times 30 minutes apart',
      request: {
        favourites: [
          createFavourite({ schedDepTime: '08:00' }),
          createFavourite({ id: randomUUID(), schedDepTime: '08:30' }),
        ],
      },
      expectedText: 'favourites[1]: Already in favourites',
    },
    {
      fault: 'two favourites with one id',
      request: { favourites: [createFavourite(), createFavourite({ destId: 'CL' })] },
      expectedText: 'id: must be unique',
    },
    {
      fault: "a favourite with a subscription's id in upper case",
      request: {
        favourites: [createFavourite({ id: createArrivalSubscription().id.toUpperCase() })],
        arrivalSubscriptions: [createArrivalSubscription()],
      },
      expectedText: 'id: must be unique',
    },
    {
      fault: 'a tripPattern that contradicts the other fields',
      request: { favourites: [createFavourite({ tripPattern: 'LW|09:00|OA' })] },
      expectedText: 'favourites[0].tripPattern: must be "LW|08:00|OA"; received "LW|09:00|OA"',
    },
    {
      fault: 'a leadMin of 29',
      request: { prefs: { leadMin: 29 } },
      expectedText: 'prefs.leadMin',
    },
  ])('refuses $fault', async ({ request, expectedText }) => {
    const response = await phone.putInstallation(request);

    expect(response).toEqual({
      status: 400,
      body: { message: expect.stringContaining(expectedText) },
    });
  });

  it('stores quotes and backslashes in an id as text', async () => {
    const destId = String.raw`'"\{},; --`;

    await phone.putInstallation({ favourites: [createFavourite({ destId })] });

    expect(await listRows(server.database, 'favourites', phone)).toMatchObject([
      { trip: { destId } },
    ]);
  });
});

describe('push tokens', () => {
  it('gives a token to the installation that registered it last', async () => {
    const reinstalledPhone = createInstallationClient(server.url);
    await phone.putInstallation({ prefs: { pushToken: 'shared' } });

    await reinstalledPhone.putInstallation({ prefs: { pushToken: 'shared' } });

    expect(await listRows(server.database, 'installations', phone)).toMatchObject([
      { pushToken: null },
    ]);
    expect(await listRows(server.database, 'installations', reinstalledPhone)).toMatchObject([
      { pushToken: 'shared' },
    ]);
  });

  it('lets installations take tokens from each other concurrently', async () => {
    const phones = [
      phone,
      createInstallationClient(server.url),
      createInstallationClient(server.url),
    ];
    const pushTokens = ['a', 'b', 'c', 'b', 'a', 'c'];

    const responses = await Promise.all(
      pushTokens.flatMap((pushToken) =>
        phones.map((client) => client.putInstallation({ prefs: { pushToken } })),
      ),
    );

    expect(responses.filter(({ status }) => status !== 200)).toEqual([]);
  });
});
