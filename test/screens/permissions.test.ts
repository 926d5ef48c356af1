import { skipOnboarding } from '../support/flows';
import { launchApp } from '../support/launchApp';
import { findControl, findLabel, findTestId, findText, openTab, pressControl } from '../support/ui';

function createDeviceOptions(status, overrides = {}) {
  return { permissionStatuses: { location: status, notifications: status }, ...overrides };
}

describe('Onboarding', () => {
  function launchFirstTime(overrides) {
    return launchApp({
      isFirstLaunch: true,
      deviceOptions: createDeviceOptions('denied', overrides),
    });
  }

  it('shows the disclaimer', async () => {
    await launchFirstTime();

    expect(
      await findText(/not affiliated with or endorsed by GO Transit or Metrolinx/),
    ).toBeOnTheScreen();
  });

  it('shows the data attribution', async () => {
    await launchFirstTime();

    expect(await findText(/Open Government Licence/)).toBeOnTheScreen();
  });

  it('requests location, then notifications', async () => {
    const { device } = await launchFirstTime();

    await pressControl('Continue');
    await pressControl('Allow location');
    await pressControl('Allow notifications');

    expect(device.permissions.requestPermission.mock.calls).toEqual([
      ['location'],
      ['notifications'],
    ]);
  });

  it('requests nothing when both steps are skipped', async () => {
    const { device } = await launchFirstTime();

    await skipOnboarding();
    await findTestId('screen-Dashboard');

    expect(device.permissions.requestPermission).not.toHaveBeenCalled();
  });

  it('continues when the rider refuses a prompt', async () => {
    await launchFirstTime({ promptResult: 'blocked' });

    await pressControl('Continue');
    await pressControl('Allow location');

    expect(await findControl('Allow notifications')).toBeOnTheScreen();
  });
});

it('links from Favourites to system settings when notifications are blocked', async () => {
  const { device } = await launchApp({ deviceOptions: createDeviceOptions('blocked') });
  await openTab('Favourites');

  await pressControl('Open settings');

  expect(device.permissions.openSystemSettings).toHaveBeenCalledWith('notifications');
});

describe('a request that ends as blocked', () => {
  async function refuseNotifications() {
    const { device } = await launchApp({
      deviceOptions: createDeviceOptions('denied', { promptResult: 'blocked' }),
    });
    await openTab('Favourites');
    await pressControl('Turn on notifications');
    await findControl('Open settings');
    return device;
  }

  it('does not open system settings unasked', async () => {
    const device = await refuseNotifications();

    expect(device.permissions.openSystemSettings).not.toHaveBeenCalled();
  });

  it('still links to system settings after Android reports it as denied', async () => {
    const device = await refuseNotifications();

    device.permissionStatuses = { location: 'granted', notifications: 'denied' };
    device.setForeground(true);
    await openTab('Stations');
    await findText('Nearest stops');
    await openTab('Favourites');

    expect(await findControl('Open settings')).toBeOnTheScreen();
  });
});

it('shows the nearest stops once a skipped permission is granted', async () => {
  await launchApp({ deviceOptions: createDeviceOptions('denied') });
  await openTab('Stations');

  await pressControl('Turn on location');

  expect(await findLabel(/^Oakville GO, 680 m/)).toBeOnTheScreen();
});

it('notices a permission that was revoked while the app was in the background', async () => {
  const { device } = await launchApp();
  await openTab('Stations');
  await findText('Nearest stops');
  device.setForeground(false);

  device.permissionStatuses.location = 'blocked';
  device.setForeground(true);

  expect(await findText('Location is off')).toBeOnTheScreen();
});

it('never reads the position without the permission', async () => {
  const { device } = await launchApp({ deviceOptions: createDeviceOptions('denied') });

  await openTab('Map');
  await findText('Near Union Station');

  expect(device.location.getCurrentPosition).not.toHaveBeenCalled();
});
