import * as Sentry from '@sentry/react-native';

import { startMonitoring } from './startMonitoring';

// The real SDK, with a transport that records envelopes instead of sending them.
const mockEnvelopes = [];
jest.mock('@sentry/react-native', () => {
  const sentry = jest.requireActual('@sentry/react-native');
  const createTransport = () => ({
    send: async (envelope) => {
      mockEnvelopes.push(envelope);
      return {};
    },
    flush: async () => true,
  });
  return {
    ...sentry,
    init: jest.fn((options) => sentry.init({ ...options, transport: createTransport })),
  };
});

const DSN = 'https://key@sentry.invalid/1';
const INSTALL_ID = '7f1c2a90-58d4-4f6b-9a3e-0c5d8e2b1f47';

async function reportError(error) {
  const monitoring = startMonitoring(DSN);
  monitoring.setInstallId(INSTALL_ID);
  Sentry.addBreadcrumb({ type: 'http', data: { url: '/weather?lat=43.6&lon=-79.4' } });
  monitoring.captureError(error);
  await Sentry.flush();
  const [, [[, event]]] = mockEnvelopes.pop();
  return event;
}

beforeEach(() => Sentry.init.mockClear());

it('does not start Sentry without a DSN', () => {
  startMonitoring(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

it('identifies an event by installId and no user', async () => {
  const event = await reportError(new Error('Render failed'));

  expect(event.tags.installId).toBe(INSTALL_ID);
  expect(event.user).toBeUndefined();
});

it('sends no breadcrumb', async () => {
  const event = await reportError(new Error('Render failed'));

  expect(event.breadcrumbs).toBeUndefined();
});

it('disables breadcrumbs in the options that the native SDKs read', () => {
  startMonitoring(DSN);

  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({ maxBreadcrumbs: 0, enableNetworkBreadcrumbs: false }),
  );
});

it.each([
  ['a query string', 'GET /journeys?originId=OA failed', 'GET /journeys?[query] failed'],
  ['coordinates', 'No tile at 43.6453, -79.3806', 'No tile at [number], [number]'],
  ['an install secret', `Bearer ${'ab'.repeat(32)}`, 'Bearer [secret]'],
  ['an FCM token', `Bad token dQw4-w9:APA91b${'x_'.repeat(60)}`, 'Bad token [secret]'],
])('removes %s from an error message', async (_content, message, expected) => {
  const event = await reportError(new Error(message));

  expect(event.exception.values[0].value).toBe(expected);
});

it('removes coordinates from the cause of an error', async () => {
  const event = await reportError(new Error('Map failed', { cause: new Error('At 43.6453') }));

  expect(event.exception.values.map(({ value }) => value)).toContain('At [number]');
});

it('sends no field of a thrown object', async () => {
  const event = await reportError({ coords: { latitude: 43.6453 } });

  expect(JSON.stringify(event)).not.toContain('latitude');
});
