import { assignPlatform, cancelTrip } from '../../../test/notifications/commuteFeeds';
import { selectTrip } from '../../../test/notifications/commuteTimetable';
import { replayDisruptions } from '../../../test/notifications/replayPolls';

const HUB_TRIP = { ...selectTrip('08:35', 'LE 9000'), originId: 'UN', destId: 'PIN' };

function replayPlatforms(polls, options = {}) {
  return replayDisruptions(polls, {
    ...HUB_TRIP,
    alertsOn: false,
    platformChangeOn: true,
    ...options,
  });
}

function assignHubPlatform(platform) {
  return { hubPlatforms: [{ tripNumber: '9000', platform }] };
}

it('is due once when the platform is assigned', async () => {
  const polls = {
    '08:20': assignHubPlatform(null),
    '08:25': assignHubPlatform('5 & 6'),
    '08:26': assignHubPlatform('5 & 6'),
  };

  const notifications = await replayPlatforms(polls);

  expect(notifications).toMatchObject([
    { time: '08:25', body: '08:35 leaves from platform 5 & 6.' },
  ]);
});

it('is due once more when the platform changes', async () => {
  const polls = {
    '08:25': assignHubPlatform('7'),
    '08:26': assignHubPlatform('9'),
    '08:27': assignHubPlatform('9'),
  };

  const notifications = await replayPlatforms(polls);

  expect(notifications).toMatchObject([
    { time: '08:25' },
    { body: '08:35 now leaves from platform 9 (was 7).' },
  ]);
});

it('is due when the platform changes back', async () => {
  const polls = {
    '08:25': assignHubPlatform('7'),
    '08:26': assignHubPlatform('9'),
    '08:27': assignHubPlatform('7'),
  };

  const notifications = await replayPlatforms(polls);

  expect(notifications).toMatchObject([{ time: '08:25' }, { time: '08:26' }, { time: '08:27' }]);
});

it('is not due when a withdrawn platform is assigned again', async () => {
  const polls = {
    '08:25': assignHubPlatform('7'),
    '08:26': assignHubPlatform(null),
    '08:27': assignHubPlatform('7'),
  };

  const notifications = await replayPlatforms(polls);

  expect(notifications).toMatchObject([{ time: '08:25' }]);
});

it('is due at a station other than the hub', async () => {
  const options = { ...selectTrip('08:00', 'LW 1000'), originId: 'OA', destId: 'UN' };
  const polls = { '07:40': assignPlatform('2') };

  const notifications = await replayPlatforms(polls, options);

  expect(notifications).toMatchObject([{ body: '08:00 leaves from platform 2.' }]);
});

it('waits for the alert window to open', async () => {
  const options = { leadMin: 30 };
  const polls = { '08:04': assignHubPlatform('7'), '08:05': assignHubPlatform('7') };

  const notifications = await replayPlatforms(polls, options);

  expect(notifications).toMatchObject([{ time: '08:05' }]);
});

it('is not due when platformChangeOn is false', async () => {
  const options = { platformChangeOn: false };
  const polls = { '08:25': assignHubPlatform('7') };

  const notifications = await replayPlatforms(polls, options);

  expect(notifications).toEqual([]);
});

it('is not due from a stale platform feed', async () => {
  const polls = { '08:25': { ...assignHubPlatform('7'), failedFeed: 'hubPlatforms' } };

  const notifications = await replayPlatforms(polls);

  expect(notifications).toEqual([]);
});

it('is not due after the departure', async () => {
  const polls = {
    '08:25': { ...assignHubPlatform('7'), failedFeed: 'hubPlatforms' },
    '08:36': { hubPlatforms: [] },
  };

  const notifications = await replayPlatforms(polls);

  expect(notifications).toEqual([]);
});

it('is not due for a cancelled run', async () => {
  const polls = { '08:25': { ...assignHubPlatform('7'), ...cancelTrip('9000') } };

  const notifications = await replayPlatforms(polls);

  expect(notifications).toEqual([]);
});
