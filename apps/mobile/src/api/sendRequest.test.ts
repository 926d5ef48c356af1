import { sendRequest } from './sendRequest';

const SERVER_URL = 'https://server.test';

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it('encodes ids in the path and the query, and omits undefined parameters', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue(Response.json({}));

  await sendRequest(SERVER_URL, {
    path: ['trips', 'a/b?c'],
    query: { originId: 'x&y', destId: undefined },
  });

  expect(fetchSpy).toHaveBeenCalledWith(
    `${SERVER_URL}/trips/a%2Fb%3Fc?originId=x%26y`,
    expect.anything(),
  );
});

it('rejects with the status of a failed response', async () => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('<html>', { status: 502 }));

  await expect(sendRequest(SERVER_URL, { path: ['network'] })).rejects.toMatchObject({
    status: 502,
  });
});

it('aborts a request after 10 seconds', () => {
  jest.useFakeTimers();
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(jest.fn()));
  sendRequest(SERVER_URL, { path: ['network'] });

  jest.advanceTimersByTime(10_000);

  expect(fetchSpy.mock.lastCall[1].signal.aborted).toBe(true);
});
