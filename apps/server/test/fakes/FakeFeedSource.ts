import { HOUR_MS } from '@departure-tracker/domain';
import { createHash } from 'node:crypto';

import { createFeedUpdate } from '../factories/createSnapshot';

const FEED_NAMES = [
  'tripUpdates',
  'vehiclePositions',
  'hubPlatforms',
  'stationPlatforms',
  'cancellations',
  'alerts',
];

/** A FeedSource that answers with whatever the test has set, dated by `clock`. */
export class FakeFeedSource {
  feeds = {};
  errorsByFeedName = new Map();

  constructor(archive, clock) {
    this.archive = archive;
    this.realtimeFeeds = FEED_NAMES.map((name) => ({
      name,
      // Tests trigger each poll themselves.
      pollIntervalMs: HOUR_MS,
      fetchUpdate: async () => {
        this.throwIfFailing(name);
        return createFeedUpdate(name, this.feeds, clock.getNowMs());
      },
    }));
  }

  fetchTimetable = async (validators) => {
    this.throwIfFailing('timetable');
    const etag = createHash('sha256').update(this.archive).digest('hex');
    return validators.etag === etag ? undefined : { archive: this.archive, validators: { etag } };
  };

  setArchive(archive) {
    this.archive = archive;
  }

  /** Replaces the content of every feed. One that `feeds` omits is empty. */
  setFeeds(feeds) {
    this.feeds = feeds;
  }

  /** Makes a realtime feed, or 'timetable', reject with `error`. Pass null to restore it. */
  setFailure(feedName, error = new Error(`${feedName} is unavailable`)) {
    this.errorsByFeedName.set(feedName, error);
  }

  throwIfFailing(feedName) {
    const error = this.errorsByFeedName.get(feedName);
    if (error) {
      throw error;
    }
  }
}
