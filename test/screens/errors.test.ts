import { fakeComponents } from '../../apps/mobile/test/fakes/fakeComponents';
import { waitUntil } from '../../apps/server/test/support/waitUntil';
import { launchApp } from '../support/launchApp';
import { findTestId, findText, openTab, pressControl } from '../support/ui';

describe('a render error', () => {
  const renderError = new Error('Render failed');

  async function openBrokenMap() {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
    const VehicleMap = jest.fn(() => {
      throw renderError;
    });
    const { device } = await launchApp({
      deviceOptions: { components: { ...fakeComponents, VehicleMap } },
    });
    await openTab('Map');
    await findText('Something went wrong');
    return { device, VehicleMap };
  }

  it('is reported', async () => {
    const { device } = await openBrokenMap();

    expect(device.monitoring.captureError).toHaveBeenCalledWith(renderError);
  });

  it('can be recovered from', async () => {
    const { VehicleMap } = await openBrokenMap();
    VehicleMap.mockImplementation(fakeComponents.VehicleMap);

    await pressControl('Try again');

    expect(await findTestId('vehicle-map')).toBeOnTheScreen();
  });

  it('can be recovered from when a cached response causes it', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const { device, relaunchApp } = await launchApp();
    await waitUntil(() => device.storedItems.get('queryCache')?.includes('"stopTime"'));
    jest
      .spyOn(device.storage, 'getItem')
      .mockImplementation((key) => device.storedItems.get(key)?.replaceAll('"stopTime"', '"stop"'));
    device.setOnline(false);
    await relaunchApp();
    await findText('Something went wrong');
    device.setOnline(true);

    await pressControl('Try again');

    expect(await findText('07:50')).toBeOnTheScreen();
  });
});

it('tells the rider when a change cannot be stored', async () => {
  const { device } = await launchApp();
  await pressControl('Settings');
  jest.spyOn(device.storage, 'setItem').mockImplementation(() => {
    throw new Error('No space left on device');
  });

  await pressControl('Dark', 'radio');

  expect(await findText('Your last change wasn’t saved')).toBeOnTheScreen();
});
