import { fireEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createFavourite } from '../../apps/server/test/factories/createFavourite';
import {
  createCancellation,
  createDelay,
  createSkippedStop,
} from '../../apps/server/test/factories/createSnapshot';
import { toInstant } from '../../apps/server/test/support/torontoTime';
import { launchApp } from '../support/launchApp';
import { THROUGH_TRIP } from '../support/timetable';
import {
  findLabel,
  findTestId,
  findText,
  openTab,
  pressControl,
  pullToRefresh,
} from '../support/ui';

async function openFavourites(options = {}) {
  const session = await launchApp({ favourites: [createFavourite()], ...options });
  await openTab('Favourites');
  return session;
}

describe('status chip', () => {
  it.each([
    ['Scheduled', toInstant('07:30'), []],
    ['On time', toInstant('07:30'), [createDelay({ tripId: '1000', delayMin: 0 })]],
    ['Running', toInstant('08:10'), [createDelay({ tripId: '1000', delayMin: 0 })]],
    ['Cancelled', toInstant('07:30'), [createCancellation({ tripId: '1000' })]],
    ['Not stopping', toInstant('07:30'), [createSkippedStop({ tripId: '1000', stopId: 'OA' })]],
    ['Not running today', toInstant('07:30', '2026-11-14'), []],
  ])('reads "%s"', async (expectedText, now, tripUpdates) => {
    await openFavourites({ now, feeds: { tripUpdates } });

    expect(await findText(expectedText)).toBeOnTheScreen();
  });

  it('shows the delay of the first leg of a through train', async () => {
    await openFavourites({
      favourites: [createFavourite(THROUGH_TRIP)],
      feeds: { tripUpdates: [createDelay({ tripId: '1000', delayMin: 20 })] },
    });

    expect(await findText('Delayed +20 min')).toBeOnTheScreen();
  });
});

describe('after a timetable change', () => {
  it('shows how far the train has moved', async () => {
    await openFavourites({ favourites: [createFavourite({ schedDepTime: '08:02' })] });

    expect(await findText('2 min earlier today')).toBeOnTheScreen();
  });

  it('switches a withdrawn trip to the closest one', async () => {
    await openFavourites({
      favourites: [
        createFavourite({ schedDepTime: '08:50', legs: [{ lineId: 'LW', tripNumber: '1777' }] }),
      ],
    });

    await pressControl('Switch to the 09:00');
    await pressControl('Save favourite');

    expect(
      await findLabel(/^09:00 train from Oakville to Union Station, scheduled/),
    ).toBeOnTheScreen();
  });

  it('says that a station is no longer in the timetable', async () => {
    await openFavourites({ favourites: [createFavourite({ originId: 'CLOSED' })] });

    expect(await findText(/stations is no longer in the timetable/)).toBeOnTheScreen();
  });
});

it('says that the timetable is not published when the next run is after its end', async () => {
  await openFavourites({
    now: toInstant('12:00', '2026-11-27'),
    gtfs: { endDate: '2026-11-29' },
  });

  expect(await findText('Timetable not published yet')).toBeOnTheScreen();
});

it('logs no error on pull to refresh without favourites', async () => {
  const errorSpy = jest.spyOn(console, 'error');
  const { waitForRequests } = await openFavourites({ favourites: [] });
  await findText('Find a trip');

  pullToRefresh();
  await waitForRequests();

  expect(errorSpy).not.toHaveBeenCalled();
});

describe('deletion', () => {
  it('is offered in Favourite Setup', async () => {
    await openFavourites();
    await pressControl(/^08:00 train from/);

    await pressControl('Delete favourite');

    expect(await findText('Deleted the 08:00')).toBeOnTheScreen();
  });

  it('is announced to a screen reader', async () => {
    await openFavourites();

    fireEvent(await findTestId('swipe-row'), 'delete');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Deleted the 08:00');
  });

  it('follows a swipe', async () => {
    await openFavourites();

    fireEvent(await findTestId('swipe-row'), 'delete');

    expect(await findText('No favourites yet')).toBeOnTheScreen();
  });

  it('follows the accessibility action', async () => {
    await openFavourites();

    fireEvent(await findLabel(/^08:00 train/), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });

    expect(await findText('No favourites yet')).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    await openFavourites();
    fireEvent(await findTestId('swipe-row'), 'delete');

    await pressControl('Undo');

    expect(await findLabel(/^08:00 train/)).toBeOnTheScreen();
  });
});

describe('History', () => {
  async function openHistoryAfterCancellation() {
    const session = await openFavourites({
      feeds: { tripUpdates: [createCancellation({ tripId: '1000' })] },
    });
    await session.deliverPushes();
    await pressControl('History');
    return session;
  }

  it('says so when there has been no notification', async () => {
    await openFavourites();

    await pressControl('History');

    expect(await findText('No notifications')).toBeOnTheScreen();
  });

  it('lists a disruption with its alternative', async () => {
    await openHistoryAfterCancellation();

    expect(await findText('08:00 cancelled. Next: 08:20, arrives 08:50.')).toBeOnTheScreen();
  });

  it('shows the deadline of a guarantee claim', async () => {
    await openHistoryAfterCancellation();

    expect(await findText('Deadline: Wed, Dec 9')).toBeOnTheScreen();
  });

  it("opens the region's claim page", async () => {
    const { device } = await openHistoryAfterCancellation();

    await pressControl('Claim', 'link');

    expect(device.dialogs.openUrl).toHaveBeenCalledWith(
      expect.stringContaining('/service-guarantee/'),
    );
  });
});
