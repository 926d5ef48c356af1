import { toInstant } from '../../apps/server/test/support/torontoTime';
import { openHubBoard } from '../support/flows';
import { launchApp } from '../support/launchApp';
import { listPollIntervalsMs, triggerPolls } from '../support/pollTimers';
import { failRequests, interceptResponse } from '../support/requests';
import { findText, openTab, pressBack, pressControl } from '../support/ui';

it('refreshes only the visible Hub Board, every 30 seconds', async () => {
  const { waitForRequests } = await launchApp({ prefs: { homeStationId: 'OA' } });

  await openHubBoard();
  await waitForRequests();

  expect(listPollIntervalsMs()).toEqual([30_000]);
});

it('refreshes the vehicles and the position on the map every 15 seconds', async () => {
  await launchApp();

  await openTab('Map');
  await findText('No vehicles nearby');

  expect(listPollIntervalsMs()).toEqual([15_000, 15_000]);
});

it('sends no request in the background', async () => {
  const { device, pollScreen, waitForSync } = await launchApp();
  await openHubBoard();
  await waitForSync();
  const fetchSpy = jest.spyOn(globalThis, 'fetch');

  device.setForeground(false);
  await pollScreen();

  expect(fetchSpy).not.toHaveBeenCalledWith(
    expect.stringContaining('/departures'),
    expect.anything(),
  );
});

it('refetches on return to the foreground', async () => {
  const { device, publishFeeds } = await launchApp();
  await findText('Updated 07:30');
  device.setForeground(false);
  await publishFeeds({}, toInstant('07:40'));

  device.setForeground(true);

  expect(await findText('Updated 07:40')).toBeOnTheScreen();
});

it('refetches on return to a screen', async () => {
  const { publishFeeds } = await launchApp();
  await findText('Updated 07:30');
  await pressControl('Settings');
  await publishFeeds({}, toInstant('07:40'));

  await pressBack();

  expect(await findText('Updated 07:40')).toBeOnTheScreen();
});

it('backs off 5, 15 and then 60 seconds while requests fail', async () => {
  const { pollScreen } = await launchApp();
  await openHubBoard();
  failRequests();
  const intervalsMs = [];

  for (let pollCount = 0; pollCount < 4; pollCount += 1) {
    await pollScreen();
    intervalsMs.push(...listPollIntervalsMs());
  }

  expect(intervalsMs).toEqual([5000, 15_000, 60_000, 60_000]);
});

it('refetches on return when the app was suspended during a request', async () => {
  const { device, publishFeeds, waitForRequests } = await launchApp();
  await openHubBoard();
  await waitForRequests();
  const interception = interceptResponse('/departures');
  triggerPolls();
  const deliverResponse = await interception;
  device.setForeground(false);
  await publishFeeds({}, toInstant('16:30'));

  device.setForeground(true);
  deliverResponse();

  expect(await findText('Updated 16:30')).toBeOnTheScreen();
});
