import type { PushPlatform } from '@departure-tracker/domain';
import type { Logger } from 'pino';

import type { Database } from '../database/Database';
import { createFeedTasks } from '../feeds/createFeedTasks';
import type { FeedSource } from '../feeds/FeedSource';
import { createNotificationTask } from '../notifications/createNotificationTask';
import { createArrivalRecordingTask } from '../punctuality/createArrivalRecordingTask';
import { createPushDeliveryTask } from '../push/createPushDeliveryTask';
import type { PushSender } from '../push/PushSender';
import { createSnapshotSaveTask } from '../realtime/createSnapshotSaveTask';
import { restoreSnapshot } from '../realtime/restoreSnapshot';
import type { RegionConfig } from '../region/RegionConfig';
import { createRetentionTask } from '../retention/createRetentionTask';
import type { Clock } from '../time/Clock';
import { createTimetableTask } from '../timetable/createTimetableTask';
import type { TimetableParser } from '../timetable/Timetable';
import type { TransitStore } from '../transit/TransitStore';
import { createWeatherImportTask } from '../weather/createWeatherImportTask';
import type { RecurringTask } from './RecurringTask';

const PUSH_PLATFORMS: PushPlatform[] = ['ios', 'android'];

export interface TaskOptions {
  clock: Clock;
  logger: Logger;
  region: RegionConfig;
  feedSource: FeedSource;
  /** Identifies the network, such as by its GTFS URL. Other sources' timetables are not loaded. */
  timetableSource: string;
  parseTimetable: TimetableParser;
  pushSenders: Partial<Record<PushPlatform, PushSender>>;
  weatherObservationsUrl?: string;
}

/** Each function but `stop` runs its tasks ahead of their interval and waits for them. */
export interface RunningTasks {
  refreshTimetable: () => Promise<void>;
  pollFeeds: () => Promise<void>;
  deliverNotifications: () => Promise<void>;
  stop: () => Promise<void>;
}

async function runTasks(tasks: RecurringTask[]): Promise<void> {
  await Promise.all(tasks.map((task) => task.runNow()));
}

/** Starts every background task, and connects snapshots to notifications and those to delivery. */
export async function startTasks(
  database: Database,
  store: TransitStore,
  options: TaskOptions,
): Promise<RunningTasks> {
  const { pushSenders, weatherObservationsUrl: observationsUrl } = options;
  const dependencies = { ...options, database, store };

  const timetableTask = createTimetableTask(dependencies);
  const feedTasks = createFeedTasks(dependencies);
  const snapshotSaveTask = createSnapshotSaveTask(dependencies);
  const arrivalRecordingTask = createArrivalRecordingTask(dependencies);
  const deliveryTasks = PUSH_PLATFORMS.map((platform) =>
    createPushDeliveryTask({ ...dependencies, platform, pushSender: pushSenders[platform] }),
  );
  const notificationTask = createNotificationTask({
    ...dependencies,
    feedNames: options.feedSource.realtimeFeeds.map((feed) => feed.name),
    onPushesQueued: () => void runTasks(deliveryTasks),
  });
  const tasks = [
    timetableTask,
    ...feedTasks,
    arrivalRecordingTask,
    notificationTask,
    ...deliveryTasks,
    createRetentionTask(dependencies),
  ];
  if (observationsUrl) {
    tasks.push(createWeatherImportTask({ ...dependencies, observationsUrl }));
  }

  await restoreSnapshot(dependencies);
  store.on('snapshot', () => notificationTask.requestRun());
  void runTasks([...tasks, snapshotSaveTask]);

  return {
    refreshTimetable: () => timetableTask.runNow(),
    pollFeeds: () => runTasks(feedTasks),
    deliverNotifications: async () => {
      await runTasks([arrivalRecordingTask, notificationTask]);
      await runTasks(deliveryTasks);
    },
    stop: async () => {
      await Promise.all(tasks.map((task) => task.stop()));
      await snapshotSaveTask.runNow();
      await snapshotSaveTask.stop();
      PUSH_PLATFORMS.forEach((platform) => pushSenders[platform]?.close());
    },
  };
}
