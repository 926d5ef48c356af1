import { createDelay } from '../../apps/server/test/factories/createSnapshot';
import { pickDate, searchTrips } from '../support/flows';
import { launchApp } from '../support/launchApp';
import { getVisibleScreen, listRowLabels, pressControl } from '../support/ui';

it('shows scheduled times and no status for a date 7 days ahead', async () => {
  await launchApp({ feeds: { tripUpdates: [createDelay({ tripId: '1000', delayMin: 8 })] } });
  await searchTrips('Oakville', 'Union');

  await pressControl('Leave at', 'radio');
  await pickDate('2026-11-16');

  const [firstResult] = await listRowLabels(/^\d.*Nov 16/);
  expect(firstResult).toBe('08:00 train, arrives 08:30, 30 minutes, direct, Mon, Nov 16.');
  expect(getVisibleScreen().queryAllByText(/Scheduled|On time|Delayed/)).toEqual([]);
});
