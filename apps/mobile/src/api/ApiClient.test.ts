import { liveResponseSchema } from '@departure-tracker/domain';

import { createInstant } from '../../test/factories/records';
import { ApiClient } from './ApiClient';

afterEach(() => jest.restoreAllMocks());

it('learns no clock offset from a request that spans a suspension', async () => {
  const getNowMs = jest.fn().mockReturnValue(Date.parse(createInstant('08:00')));
  const apiClient = new ApiClient('https://server.test', { getNowMs });
  const response = Response.json({ generatedAt: createInstant('17:00'), staleSince: null });
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(response);

  const request = apiClient.fetchLiveData(liveResponseSchema, { path: ['vehicles'] });
  getNowMs.mockReturnValue(Date.parse(createInstant('17:00')));
  await request;

  expect(apiClient.getServerNowMs()).toBe(Date.parse(createInstant('17:00')));
});
