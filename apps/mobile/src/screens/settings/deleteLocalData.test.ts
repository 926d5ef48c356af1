import { FakeDevice } from '../../../test/fakes/FakeDevice';
import { createApp } from '../../app/createApp';
import { persistQueryCache } from '../../queries/persistQueryCache';
import { deleteLocalData } from './deleteLocalData';

const WRITE_THROTTLE_MS = 1000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createAppWithStoredCache() {
  const app = createApp({ device: new FakeDevice(), serverUrl: 'https://server.test' });
  await persistQueryCache(app.queryClient, app.queryPersister).restoration;
  for (const name of ['network', 'board']) {
    await app.queryClient.prefetchQuery({
      queryKey: [name],
      queryFn: () => name,
      meta: { isPersisted: true },
    });
  }
  await jest.advanceTimersByTimeAsync(5 * WRITE_THROTTLE_MS);
  return app;
}

it('leaves no stored cache, even if the app exits before the next throttled write', async () => {
  const app = await createAppWithStoredCache();
  expect(app.device.storedItems.get('queryCache')).toContain('board');

  await deleteLocalData(app);
  await jest.advanceTimersByTimeAsync(WRITE_THROTTLE_MS / 2);

  expect(app.device.storedItems.get('queryCache')).toBeUndefined();
});
