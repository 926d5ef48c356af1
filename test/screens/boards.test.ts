import { themes } from '../../apps/mobile/src/theme/themes';
import { createGtfsArchive } from '../../apps/server/test/factories/createGtfsArchive';
import { createAlert, createDelay } from '../../apps/server/test/factories/createSnapshot';
import { toInstant } from '../../apps/server/test/support/torontoTime';
import { openHubBoard, openStationBoard } from '../support/flows';
import { launchApp } from '../support/launchApp';
import { TRIPS } from '../support/timetable';
import { findLabel, findText, listRowLabels, pressControl } from '../support/ui';

describe('Hub Board', () => {
  it('lists the departures of the next 90 minutes', async () => {
    await launchApp({ now: toInstant('07:30') });

    await openHubBoard();

    expect(await listRowLabels()).toEqual([
      '07:50 train to Burlington GO, scheduled, platform to be announced.',
      '08:10 bus 21 to Milton GO Bus, scheduled, Bus terminal, platform to be announced.',
      '08:35 train to Durham College Oshawa GO, scheduled, platform to be announced.',
      '08:58 train to Durham College Oshawa GO, scheduled, platform to be announced.',
    ]);
  });

  it.each([
    ['Buses', ['08:10']],
    ['Trains', ['07:50', '08:35', '08:58']],
    ['Stops at Oakville', ['07:50']],
  ])('filters by "%s"', async (filter, expectedTimes) => {
    await launchApp({ prefs: { homeStationId: 'OA' } });
    await openHubBoard();

    await pressControl(filter, 'radio');

    expect((await listRowLabels()).map((label) => label.slice(0, 5))).toEqual(expectedTimes);
  });

  it('keeps the time, destination, status and platform of a row at 200% text', async () => {
    await launchApp({ fontScale: 2 });

    await openHubBoard();

    expect(await findLabel(/^07:50 train/)).toHaveTextContent(
      ['07:50', 'TBA', 'LW', 'Burlington GO', 'Scheduled'].join(''),
    );
  });

  it('names the origin of each arrival', async () => {
    await launchApp();
    await openHubBoard();

    await pressControl('Arrivals', 'radio');

    expect(await findText('From Burlington')).toBeOnTheScreen();
  });

  it('labels a departure that waits for a late inbound train as an estimate', async () => {
    await launchApp({ feeds: { tripUpdates: [createDelay({ tripId: '1000', delayMin: 20 })] } });

    await openHubBoard();

    expect(await listRowLabels(/^08:35/)).toEqual([
      expect.stringContaining('delayed 15 minutes, leaves at 08:50, Estimated'),
    ]);
  });
});

describe('a platform change at 07:31', () => {
  async function openBoardAfterChange(time) {
    const { publishFeeds } = await launchApp({
      feeds: { hubPlatforms: [{ tripNumber: '1001', platform: '9' }] },
    });
    await findText('Updated 07:30');
    const changedFeeds = { hubPlatforms: [{ tripNumber: '1001', platform: '11' }] };
    await publishFeeds(changedFeeds, toInstant('07:31'));
    await publishFeeds(changedFeeds, toInstant(time));
    await openHubBoard();
    await findText(`Updated ${time}`);
  }

  it('is highlighted at 07:32', async () => {
    await openBoardAfterChange('07:32');

    expect(await findText('11')).toHaveStyle({ color: themes.light.colors.onHighlight });
  });

  it('is not highlighted at 07:33', async () => {
    await openBoardAfterChange('07:33');

    expect(await findText('11')).toHaveStyle({ color: themes.light.colors.textInverse });
  });

  it('names the previous platform until departure', async () => {
    await openBoardAfterChange('07:49');

    expect(await findText('was 9')).toBeOnTheScreen();
  });
});

describe('Station Board', () => {
  it('shows the next departure beyond an empty window', async () => {
    await launchApp({ now: toInstant('12:00') });

    await openStationBoard('Oakville');

    expect(await findText('No departures in the next 2 h')).toBeOnTheScreen();
    expect(await listRowLabels()).toEqual([
      expect.stringContaining('17:40 train to Burlington GO'),
    ]);
  });

  it('says that its station has left the timetable', async () => {
    const { server, pollScreen } = await launchApp({
      gtfs: {
        stops: [{ id: 'OLD', name: 'Old Mill', lat: 43.2, lon: -79.2 }],
        trips: [...TRIPS, { id: '18020', lineId: '18', stops: 'OLD 08:00, 02300 09:00' }],
      },
    });
    await openStationBoard('Old Mill');
    server.feedSource.setArchive(createGtfsArchive({ trips: TRIPS }));
    server.clock.setTime(toInstant('19:30'));
    await server.refreshTimetable();

    await pollScreen();

    expect(await findText('This station is no longer in the timetable')).toBeOnTheScreen();
  });

  it('opens a departure from this station', async () => {
    await launchApp();
    await openStationBoard('Oakville');

    await pressControl(/^08:00 train/);

    expect(await findText('Oakville to Union Station')).toBeOnTheScreen();
  });

  it('opens the pressed call of a run that arrives twice', async () => {
    const trips = [{ id: 'loop', lineId: 'LW', stops: 'BU 07:45, OA 08:00, CL 08:10, OA 08:20' }];
    await launchApp({ gtfs: { trips } });
    await openStationBoard('Oakville');
    await pressControl('Arrivals', 'radio');

    await pressControl(/^08:20 train/);

    expect(await findText('Arrives at Oakville GO at 08:20')).toBeOnTheScreen();
  });

  it('opens an arrival at this station', async () => {
    await launchApp();
    await openStationBoard('Oakville');
    await pressControl('Arrivals', 'radio');

    await pressControl(/^08:00 train/);

    expect(await findText('Arrives at Oakville GO at 08:00')).toBeOnTheScreen();
  });

  it('shows the body of an alert when it is pressed', async () => {
    await launchApp({
      feeds: { alerts: [createAlert({ stationIds: ['OA'], body: '<b>Use track 2</b>' })] },
    });
    await openStationBoard('Oakville');

    await pressControl('Service alert: Signal problem');

    expect(await findText('<b>Use track 2</b>')).toBeOnTheScreen();
  });

  it('summarises several alerts by the most severe', async () => {
    const alerts = [
      createAlert({ id: 'a', header: 'Elevator', severity: 'info' }),
      createAlert({ id: 'b', header: 'Line closed', severity: 'severe' }),
    ];
    await launchApp({ feeds: { alerts } });

    await openStationBoard('Oakville');

    expect(await findText('Line closed (+1 more)')).toBeOnTheScreen();
  });
});
