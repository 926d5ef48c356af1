import { themes } from '../../apps/mobile/src/theme/themes';
import { toInstant } from '../../apps/server/test/support/torontoTime';
import { launchApp } from '../support/launchApp';
import { findText, openTab } from '../support/ui';

async function loadDashboard() {
  const session = await launchApp({ now: toInstant('07:30') });
  await findText('Updated 07:30');
  return session;
}

it('shows the time of the last update in a banner', async () => {
  const { device, server } = await loadDashboard();
  server.clock.setTime(toInstant('07:35'));

  device.setOnline(false);

  expect(await findText('No connection — showing last update at 07:30')).toBeOnTheScreen();
});

it('greys the cached rows', async () => {
  const { device } = await loadDashboard();
  expect(await findText('07:50')).toHaveStyle({ color: themes.light.colors.text });

  device.setOnline(false);
  await findText(/^No connection/);

  expect(await findText('07:50')).toHaveStyle({ color: themes.light.colors.textMuted });
});

it('shows "Needs connection" on the Map tab', async () => {
  const { device } = await loadDashboard();

  device.setOnline(false);
  await openTab('Map');

  expect(await findText('Needs connection')).toBeOnTheScreen();
});
