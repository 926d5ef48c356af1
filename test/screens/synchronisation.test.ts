import { waitFor } from '@testing-library/react-native';

import { readStoredState } from '../../apps/mobile/src/store/storedState';
import { createFavourite } from '../../apps/server/test/factories/createFavourite';
import { createDelay } from '../../apps/server/test/factories/createSnapshot';
import { waitUntil } from '../../apps/server/test/support/waitUntil';
import { skipOnboarding } from '../support/flows';
import { launchApp } from '../support/launchApp';
import { failRequests, interceptResponse } from '../support/requests';
import { findControl, findText, listRowLabels, openTab, pressControl } from '../support/ui';

async function listInstallIds({ database }) {
  const rows = await database.selectFrom('installations').select('installId').execute();
  return rows.map(({ installId }) => installId);
}

async function launchSynchronisedApp() {
  const session = await launchApp({
    favourites: [createFavourite()],
    prefs: { homeStationId: 'OA' },
  });
  await session.waitForSync();
  await findText('Updated 07:30');
  return session;
}

describe('a change made offline', () => {
  async function switchAlertsOffWhileOffline() {
    const session = await launchSynchronisedApp();
    session.device.setOnline(false);
    await openTab('Favourites');
    await pressControl(/^08:00 train/);
    await pressControl('Disruption alerts', 'switch');
    await pressControl('Save favourite');
    return session;
  }

  it('is reported on Favourites as not active yet', async () => {
    await switchAlertsOffWhileOffline();

    expect(await findText('Alerts are not active yet')).toBeOnTheScreen();
  });

  it('reaches the server on reconnection', async () => {
    const { device, waitForSync, publishFeeds, deliverPushes } =
      await switchAlertsOffWhileOffline();

    device.setOnline(true);
    await waitForSync();
    await publishFeeds({ tripUpdates: [createDelay({ tripId: '1000', delayMin: 8 })] });

    expect(await deliverPushes()).toEqual([]);
  });
});

it('registers the favourites under a new id when the keychain has lost the secret', async () => {
  const { device, relaunchApp, waitForSync, publishFeeds, deliverPushes } =
    await launchSynchronisedApp();
  device.secretsByInstallId.clear();

  await relaunchApp();
  await waitUntil(() => new Set(device.monitoring.setInstallId.mock.calls.flat()).size === 2);
  await relaunchApp();
  await waitForSync();
  await publishFeeds({ tripUpdates: [createDelay({ tripId: '1000', delayMin: 8 })] });

  expect(await deliverPushes()).toHaveLength(1);
});

describe('"Delete my data"', () => {
  async function deleteData() {
    await pressControl('Settings');
    await pressControl('Delete my data');
  }

  it('keeps everything when the rider does not confirm', async () => {
    const { device } = await launchSynchronisedApp();
    device.dialogs.requestConfirmation.mockResolvedValue(false);

    await deleteData();
    await openTab('Favourites');

    expect(await listRowLabels()).toHaveLength(1);
  });

  it('removes the installation from the server', async () => {
    const { server } = await launchSynchronisedApp();

    await deleteData();

    await waitFor(async () => expect(await listInstallIds(server)).toEqual([]));
  });

  it("leaves no favourite or home station in the phone's storage", async () => {
    const { device } = await launchSynchronisedApp();
    await waitUntil(() => device.storedItems.get('queryCache')?.includes('next-runs'));

    await deleteData();
    await findControl('Continue');
    await waitUntil(() => device.storedItems.get('queryCache')?.includes('attribution'));

    expect([...device.storedItems.values()].join()).not.toMatch(
      /schedDepTime|boardRows|"homeStationId":"OA"/,
    );
  });

  it('does not count an earlier PUT as the registration of the new id', async () => {
    const { device } = await launchSynchronisedApp();
    const interception = interceptResponse('/installations/');
    device.replacePushToken('token-2');
    const deliverResponse = await interception;

    await deleteData();
    await findControl('Continue');
    deliverResponse();
    await waitUntil(() => device.secretsByInstallId.size === 0);

    expect(readStoredState(device).installation.confirmedRevision).toBeNull();
  });

  it('registers the new id while the DELETE of the old one fails', async () => {
    const { server } = await launchSynchronisedApp();
    const [oldInstallId] = await listInstallIds(server);
    failRequests(oldInstallId);

    await deleteData();
    await skipOnboarding();

    await waitFor(async () => expect(await listInstallIds(server)).toHaveLength(2));
  });

  it('removes the secret once the server has confirmed', async () => {
    const { device } = await launchSynchronisedApp();

    await deleteData();

    await waitFor(() => expect(device.secretsByInstallId.size).toBe(0));
  });

  it('finishes on the server at a later launch when it began offline', async () => {
    const { device, server, relaunchApp } = await launchSynchronisedApp();
    device.setOnline(false);
    await deleteData();
    await findControl('Continue');
    expect(await listInstallIds(server)).toHaveLength(1);

    device.isOnline = true;
    await relaunchApp();

    await waitFor(async () => expect(await listInstallIds(server)).toEqual([]));
  });
});
