import { MAX_ID_LENGTH } from '@departure-tracker/domain';

import { sanitizeText } from '../../src/notifications/text/sanitizeText';
import { buildApnsRequest } from '../../src/push/apns/buildApnsRequest';
import { buildFcmPayload } from '../../src/push/fcm/buildFcmPayload';
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from '../../src/push/PushSender';
import { createPushMessage, NOW } from './createPushMessage';

const LONGEST_ID = '駅'.repeat(MAX_ID_LENGTH);
const LONGEST_DATA = {
  kind: 'departureReminder',
  tripId: LONGEST_ID,
  onwardTripId: LONGEST_ID,
  originId: LONGEST_ID,
  destId: LONGEST_ID,
  serviceDate: '2026-11-09',
  onwardServiceDate: '2026-11-10',
  favouriteId: '00000000-0000-4000-8000-000000000001',
};

describe.each([
  ['ASCII letters', 'a'],
  ['accented letters', 'é'],
  ['emoji', '🚆'],
  ['quotes', '"'],
  ['control characters', '\u0001'],
])('with the longest data and the sanitised text of 10,000 %s', (_description, character) => {
  const text = character.repeat(10_000);
  const message = createPushMessage({
    title: sanitizeText(text, MAX_TITLE_LENGTH),
    body: sanitizeText(text, MAX_BODY_LENGTH),
    data: LONGEST_DATA,
  });

  it('keeps the APNs payload within 4,096 bytes', () => {
    const { body } = buildApnsRequest(message, 'com.example.app', 'provider-token');

    expect(Buffer.byteLength(body)).toBeLessThanOrEqual(4096);
  });

  it('keeps the FCM payload within 4,096 bytes', () => {
    const payload = buildFcmPayload(message, Date.parse(NOW));

    expect(Buffer.byteLength(payload)).toBeLessThanOrEqual(4096);
  });
});
