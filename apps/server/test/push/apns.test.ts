import { MINUTE_MS } from '@departure-tracker/domain';
import { generateKeyPairSync, verify } from 'node:crypto';
import { constants } from 'node:http2';

import { createApnsSender } from '../../src/push/apns/createApnsSender';
import { sendApnsResponse, startApnsServer } from '../fakes/startApnsServer';
import { FakeClock } from '../support/FakeClock';
import { createPushMessage, NOW } from './createPushMessage';
import { decodeJwt } from './decodeJwt';
import { generateApnsKey } from './generateApnsKey';

const { privateKey, publicKey } = generateApnsKey();
const CREDENTIALS = { privateKey, keyId: 'KEY1', teamId: 'TEAM1', bundleId: 'com.example.app' };

let clock, handleRequest, server, sender;

function sendPush(overrides = {}, signal = new AbortController().signal) {
  return sender.sendPush(createPushMessage(overrides), signal);
}

function sendPushes(pushCount) {
  return Promise.all(Array.from({ length: pushCount }, () => sendPush()));
}

function setResponse(status, errorBody?) {
  handleRequest.mockImplementation((stream) => sendApnsResponse(stream, status, errorBody));
}

function respondAfterGoaway(stream) {
  stream.session.goaway();
  sendApnsResponse(stream, 200);
}

function countProviderTokens() {
  return new Set(server.requests.map(({ headers }) => headers.authorization)).size;
}

beforeEach(async () => {
  clock = new FakeClock(NOW);
  handleRequest = jest.fn((stream) => sendApnsResponse(stream, 200));
  server = await startApnsServer({ handleRequest, maxConcurrentStreams: 2 });
  sender = createApnsSender({ ...CREDENTIALS, baseUrl: server.url, clock });
});

afterEach(async () => {
  sender.close();
  await server.close();
});

describe('the request', () => {
  it('has the headers of an immediate alert', async () => {
    await sendPush({ to: 'a1b2', collapseId: 'run-1', expiresAtMs: 1_800_000_000_999 });

    expect(server.requests[0].headers).toMatchObject({
      ':method': 'POST',
      ':path': '/3/device/a1b2',
      'apns-topic': 'com.example.app',
      'apns-push-type': 'alert',
      'apns-priority': '10',
      'apns-expiration': '1800000000',
      'apns-collapse-id': 'run-1',
    });
  });

  it('has the data fields beside aps', async () => {
    await sendPush({ title: 'Title', body: 'Body', data: { kind: 'guarantee', tripId: 'LW-1' } });

    expect(server.requests[0].payload).toEqual({
      aps: { alert: { title: 'Title', body: 'Body' }, sound: 'default' },
      kind: 'guarantee',
      tripId: 'LW-1',
    });
  });

  it('keeps a token with URL syntax in one path segment', async () => {
    await sendPush({ to: '../a?b' });

    expect(server.requests[0].headers[':path']).toBe('/3/device/..%2Fa%3Fb');
  });
});

describe('the response', () => {
  it('200 is delivered', async () => {
    expect(await sendPush()).toEqual({ outcome: 'delivered' });
  });

  it.each(['Unregistered', 'ExpiredToken'])('410 %s is unregistered', async (reason) => {
    setResponse(410, { reason, timestamp: 1_790_000_000_000 });

    const result = await sendPush();

    expect(result).toEqual({ outcome: 'unregistered', unregisteredAtMs: 1_790_000_000_000 });
  });

  it.each([
    [400, 'BadDeviceToken', 'rejected'],
    [400, 'DeviceTokenNotForTopic', 'rejected'],
    [403, 'InvalidProviderToken', 'rejected'],
    [413, 'PayloadTooLarge', 'rejected'],
    [400, 'IdleTimeout', 'temporaryFailure'],
    [429, 'TooManyRequests', 'temporaryFailure'],
    [500, 'InternalServerError', 'temporaryFailure'],
    [503, 'ServiceUnavailable', 'temporaryFailure'],
  ])('%i %s is %s after one request', async (status, reason, outcome) => {
    setResponse(status, { reason });

    const result = await sendPush();

    expect(result).toEqual({ outcome, reason });
    expect(server.requests).toHaveLength(1);
  });

  it('502 without a body is a temporary failure', async () => {
    setResponse(502);

    expect(await sendPush()).toEqual({ outcome: 'temporaryFailure', reason: 'HTTP 502' });
  });
});

describe('the provider token', () => {
  it('names the key, the team and its time of issue', async () => {
    await sendPush();

    expect(decodeJwt(server.requests[0].headers.authorization.split(' ')[1])).toMatchObject({
      header: { alg: 'ES256', kid: 'KEY1' },
      claims: { iss: 'TEAM1', iat: Date.parse(NOW) / 1000 },
    });
  });

  it('has a valid ES256 signature', async () => {
    await sendPush();

    const jwt = decodeJwt(server.requests[0].headers.authorization.split(' ')[1]);
    const key = { key: publicKey, dsaEncoding: 'ieee-p1363' };
    expect(verify('sha256', jwt.signedBytes, key, jwt.signature)).toBe(true);
  });

  it('is reused after 39 minutes', async () => {
    await sendPush();
    clock.advanceBy(39 * MINUTE_MS);

    await sendPush();

    expect(countProviderTokens()).toBe(1);
  });

  it('is renewed after 40 minutes', async () => {
    await sendPush();
    clock.advanceBy(40 * MINUTE_MS);

    await sendPush();

    expect(countProviderTokens()).toBe(2);
  });

  it('is renewed once when 3 pushes get ExpiredProviderToken, each retried once', async () => {
    setResponse(403, { reason: 'ExpiredProviderToken' });

    await sendPushes(3);

    expect(countProviderTokens()).toBe(2);
    expect(server.requests).toHaveLength(6);
  });
});

describe('the connection', () => {
  it('is shared by consecutive pushes', async () => {
    await sendPush();
    await sendPush();

    expect(server.sessions).toHaveLength(1);
  });

  it('carries 200 concurrent pushes although the server allows 2 streams', async () => {
    expect(await sendPushes(200)).toEqual(Array(200).fill({ outcome: 'delivered' }));
  });

  it('is replaced without a failure after a graceful GOAWAY', async () => {
    handleRequest.mockImplementationOnce(respondAfterGoaway);

    const results = [await sendPush(), await sendPush()];

    expect(results).toEqual([{ outcome: 'delivered' }, { outcome: 'delivered' }]);
    expect(server.sessions).toHaveLength(2);
  });

  it('fails the pushes that were waiting for a stream at a GOAWAY', async () => {
    handleRequest.mockImplementationOnce(respondAfterGoaway);

    const results = await Promise.allSettled(Array.from({ length: 20 }, () => sendPush()));

    expect(results.at(-1).status).toBe('rejected');
  });

  it.each([
    ['a GOAWAY with an error', (stream) => stream.session.goaway(constants.NGHTTP2_INTERNAL_ERROR)],
    ['a refused stream', (stream) => stream.close(constants.NGHTTP2_REFUSED_STREAM)],
    ['a connection closed by the server', (stream) => stream.session.destroy()],
  ])('fails one push on %s and delivers the next', async (_description, failRequest) => {
    handleRequest.mockImplementationOnce(failRequest);

    await expect(sendPush()).rejects.toThrow();
    expect(await sendPush()).toEqual({ outcome: 'delivered' });
  });

  it('is replaced after a request is aborted without an answer', async () => {
    const abortController = new AbortController();
    handleRequest.mockImplementationOnce(() => abortController.abort());
    await expect(sendPush({}, abortController.signal)).rejects.toThrow('aborted');

    await sendPush();

    expect(server.sessions).toHaveLength(2);
  });

  it('fails a push when the server is not listening', async () => {
    await server.close();

    await expect(sendPush()).rejects.toThrow('ECONNREFUSED');
  });
});

describe('privateKey', () => {
  it('is refused when it is not PEM', () => {
    const options = { ...CREDENTIALS, privateKey: 'AuthKey.p8' };

    expect(() => createApnsSender(options)).toThrow(
      'privateKey must be an unencrypted private key',
    );
  });

  it('is refused when it is not on the P-256 curve', () => {
    const otherKey = generateKeyPairSync('ed25519').privateKey;
    const options = {
      ...CREDENTIALS,
      privateKey: otherKey.export({ type: 'pkcs8', format: 'pem' }),
    };

    expect(() => createApnsSender(options)).toThrow('privateKey must be a P-256 key');
  });
});
