import type { Kysely } from 'kysely';

import type { InstallationTables } from '../installations/InstallationTables';
import type { NotificationTables } from '../notifications/NotificationTables';
import type { PunctualityTables } from '../punctuality/PunctualityTables';
import type { PushTables } from '../push/PushTables';
import type { SnapshotTables } from '../realtime/SnapshotTables';
import type { TimetableTables } from '../timetable/TimetableTables';
import type { WeatherTables } from '../weather/WeatherTables';

export type Tables = TimetableTables &
  SnapshotTables &
  WeatherTables &
  InstallationTables &
  NotificationTables &
  PunctualityTables &
  PushTables;

/** Table and column names are camelCase here and snake_case in PostgreSQL. */
export type Database = Kysely<Tables>;
