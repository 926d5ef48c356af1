import { fakeComponents } from '../../apps/mobile/test/fakes/fakeComponents';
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
