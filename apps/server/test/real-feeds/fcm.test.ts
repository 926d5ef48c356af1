import { parseFcmResponse } from '../../src/push/fcm/parseFcmResponse';
import { readFeedFile } from './readFeedFile';

it('reads a captured 404 response as an unregistered token', async () => {
  const response = new Response(readFeedFile('push/fcm-404-unregistered.json'), { status: 404 });

  const result = await parseFcmResponse(response, Date.parse('2026-11-09T13:00:00Z'));

  expect(result).toEqual({ outcome: 'unregistered' });
});
