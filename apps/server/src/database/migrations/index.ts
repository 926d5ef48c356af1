import type { Migration } from 'kysely';

import { createTimetables } from './001-createTimetables';
import { createSnapshots } from './002-createSnapshots';
import { createWeather } from './003-createWeather';
import { createInstallations } from './004-createInstallations';
import { createNotifications } from './005-createNotifications';
import { createPushOutbox } from './006-createPushOutbox';

/** Applied in name order. A released migration is never edited. */
export const migrations: Record<string, Migration> = {
  '001-createTimetables': createTimetables,
  '002-createSnapshots': createSnapshots,
  '003-createWeather': createWeather,
  '004-createInstallations': createInstallations,
  '005-createNotifications': createNotifications,
  '006-createPushOutbox': createPushOutbox,
};
