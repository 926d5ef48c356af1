import { DAY_MS, MINUTE_MS } from '@departure-tracker/domain';
import { generateKeyPairSync } from 'node:crypto';

import { createFcmSender } from '../../src/push/fcm/createFcmSender';
import { FakeClock } from '../support/FakeClock';
import { createPushMessage, NOW } from './createPushMessage';
import { decodeJwt } from './decodeJwt';
import { generateApnsKey } from './generateApnsKey';
import { startFcmServer } from './startFcmServer';

const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
const UNAUTHENTICATED = { status: 401, body: { error: { code: 401, status: 'UNAUTHENTICATED' } } };

let server, sender;

function createServiceAccountJson(overrides = {}) {
  return JSON.stringify({
    project_id: 'example',
    client_email: 'push@example.com',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${server.url}/token`,
    ...overrides,
  });
}

function createSender(serviceAccountJson) {
  return createFcmSender({ baseUrl: server.url, serviceAccountJson, clock: new FakeClock(NOW) });
}

function createErrorResponse(status, errorCode) {
  const details = [
    { '@type': 'type.googleapis.com/google.rpc.BadRequest' },
    { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode },
  ];
  return { status, body: { error: { code: status, message: 'Failed for token-1', details } } };
}

function sendPush(overrides = {}, signal = new AbortController().signal) {
  return sender.sendPush(createPushMessage(overrides), signal);
}

beforeEach(async () => {
  server = await startFcmServer();
  sender = createSender(createServiceAccountJson());
});

afterEach(() => server.close());

describe('the request', () => {
  it("goes to the service account's project with its access token", async () => {
    await sendPush();

    expect(server.fcm.requests[0]).toMatchObject({
      path: '/v1/projects/example/messages:send',
      headers: { authorization: 'Bearer access-token-1', 'content-type': 'application/json' },
    });
  });

  it('has the kind as its channel and the collapse id as its tag', async () => {
    await sendPush({
      to: 'token-1',
      title: 'Title',
      body: 'Body',
      data: { kind: 'guarantee', tripId: 'LW-1' },
      collapseId: 'run-1',
      expiresAtMs: Date.parse(NOW) + 15 * MINUTE_MS,
    });

    expect(JSON.parse(server.fcm.requests[0].body).message).toEqual({
      token: 'token-1',
      notification: { title: 'Title', body: 'Body' },
      data: { kind: 'guarantee', tripId: 'LW-1', collapseId: 'run-1' },
      android: {
        priority: 'HIGH',
        ttl: '900s',
        notification: { channel_id: 'guarantee', tag: 'run-1' },
      },
    });
  });

  it.each([
    ['0s', -1],
    ['2419200s', 30],
  ])('has a ttl of %s for a push that expires in %i days', async (expectedTtl, dayCount) => {
    await sendPush({ expiresAtMs: Date.parse(NOW) + dayCount * DAY_MS });

    expect(JSON.parse(server.fcm.requests[0].body).message.android.ttl).toBe(expectedTtl);
  });

  it('fails when its signal aborts', async () => {
    await expect(sendPush({}, AbortSignal.abort())).rejects.toThrow('aborted');
  });
});

describe('the response', () => {
  it('200 is delivered', async () => {
    expect(await sendPush()).toEqual({ outcome: 'delivered' });
  });

  it('404 UNREGISTERED is unregistered', async () => {
    server.fcm.responses.push(createErrorResponse(404, 'UNREGISTERED'));

    expect(await sendPush()).toEqual({ outcome: 'unregistered' });
  });

  it('404 without an error code is rejected', async () => {
    server.fcm.responses.push({ status: 404, body: { error: { code: 404, status: 'NOT_FOUND' } } });

    expect(await sendPush()).toEqual({ outcome: 'rejected', reason: 'HTTP 404' });
  });

  it.each([
    [400, 'INVALID_ARGUMENT'],
    [401, 'THIRD_PARTY_AUTH_ERROR'],
    [403, 'SENDER_ID_MISMATCH'],
  ])('%i %s is rejected', async (status, reason) => {
    server.fcm.responses.push(createErrorResponse(status, reason));

    expect(await sendPush()).toEqual({ outcome: 'rejected', reason });
  });

  it.each([
    [429, 'QUOTA_EXCEEDED', 60_000],
    [500, 'INTERNAL', 10_000],
    [503, 'UNAVAILABLE', 10_000],
  ])('%i %s is a temporary failure with retryAfterMs %i', async (status, reason, retryAfterMs) => {
    server.fcm.responses.push(createErrorResponse(status, reason));

    expect(await sendPush()).toEqual({ outcome: 'temporaryFailure', reason, retryAfterMs });
  });

  it('502 with an HTML body is a temporary failure', async () => {
    server.fcm.responses.push({ status: 502, body: '<html>Bad Gateway</html>' });

    expect(await sendPush()).toMatchObject({ outcome: 'temporaryFailure', reason: 'HTTP 502' });
  });

  it.each([
    ['120', 120_000],
    ['Mon, 09 Nov 2026 13:01:30 GMT', 90_000],
    ['soon', 10_000],
  ])('with Retry-After "%s" at 13:00 has retryAfterMs %i', async (retryAfter, retryAfterMs) => {
    server.fcm.responses.push({ status: 503, headers: { 'retry-after': retryAfter } });

    expect(await sendPush()).toMatchObject({ retryAfterMs });
  });
});

describe('the access token', () => {
  it('is requested for the service account with the messaging scope', async () => {
    await sendPush();

    const assertion = new URLSearchParams(server.oauth.requests[0].body).get('assertion');
    expect(decodeJwt(assertion).claims).toMatchObject({
      iss: 'push@example.com',
      scope: 'https://www.googleapis.com/auth/firebase.messaging',
    });
  });

  it('is requested once for concurrent and later pushes', async () => {
    await Promise.all([sendPush(), sendPush()]);
    await sendPush();

    expect(server.oauth.requests).toHaveLength(1);
  });

  it('is renewed after a 401, and the push is delivered with it', async () => {
    server.fcm.responses.push(UNAUTHENTICATED);

    const result = await sendPush();

    expect(result).toEqual({ outcome: 'delivered' });
    expect(server.fcm.requests[1].headers.authorization).toBe('Bearer access-token-2');
  });

  it('is renewed once when 3 pushes get a 401, each retried once', async () => {
    server.fcm.responses.push(...Array(10).fill(UNAUTHENTICATED));

    await Promise.all([sendPush(), sendPush(), sendPush()]);

    expect(server.oauth.requests).toHaveLength(2);
    expect(server.fcm.requests).toHaveLength(6);
  });

  it('is requested again by the push after one that could not obtain it', async () => {
    server.oauth.responses.push({ status: 503, body: { error: 'temporarily_unavailable' } });

    await expect(sendPush()).rejects.toThrow('temporarily_unavailable');
    expect(await sendPush()).toEqual({ outcome: 'delivered' });
  });
});

describe('the service account', () => {
  it('is refused without being quoted when it is not JSON', () => {
    expect(() => createSender('secret')).toThrow(/^service account: must be a JSON object$/);
  });

  it.each([
    ['project_id', 'missing', undefined],
    ['token_uri', 'not a URL', 'token'],
    ['private_key', 'not PEM', 'secret'],
    ['private_key', 'not RSA', generateApnsKey().privateKey],
  ])('is refused by field name when %s is %s', (field, _description, value) => {
    expect(() => createSender(createServiceAccountJson({ [field]: value }))).toThrow(field);
  });
});
