import { searchTrips } from '../support/flows';
import { launchApp } from '../support/launchApp';
import { findTestId, listRowLabels, pressControl } from '../support/ui';

it('lists trains and buses together, sorted by arrival', async () => {
  await launchApp();
  await searchTrips('Oakville', 'Union');

  await pressControl('Alternatives');
  await findTestId('screen-Alternatives');

  expect(await listRowLabels()).toEqual([
    expect.stringContaining('08:00 train, arrives 08:30'),
    expect.stringContaining('08:20 train, arrives 08:50'),
    expect.stringContaining('08:05 bus, arrives 09:00'),
    expect.stringContaining('09:00 train, arrives 09:30'),
    expect.stringContaining('10:00 train, arrives 10:30'),
  ]);
});
