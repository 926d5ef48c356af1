import { SECOND_MS } from '@departure-tracker/domain';

import { createNotificationTask } from './createNotificationTask';

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

it('evaluates again after 10 seconds without a new snapshot', async () => {
  const store = { findState: jest.fn() };
  await createNotificationTask({ store }).runNow();

  await jest.advanceTimersByTimeAsync(10 * SECOND_MS);

  expect(store.findState).toHaveBeenCalledTimes(2);
});
