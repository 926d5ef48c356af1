import {
  ARRIVAL_SUBSCRIPTION_TTL_MIN,
  DAY_MS,
  MINUTE_MS,
  NOTIFICATION_HISTORY_DAYS,
} from '@departure-tracker/domain';
import { type Expression, sql } from 'kysely';

import type { Tables } from '../database/Database';

const TOMBSTONE_DAYS = 1;
/** The log prevents a repeat only while its run is evaluated, which is less than a day. */
const NOTIFICATION_LOG_DAYS = 2;
const OBSERVED_ARRIVAL_DAYS = 60;
/** For an installation that no push can reach. The phone sends everything again at each launch. */
const IDLE_INSTALLATION_DAYS = 30;
/** A rider can rely on pushes for months without opening the app. */
const INSTALLATION_DAYS = 365;

export interface RetentionRule {
  table: keyof Tables;
  isExpired: Expression<boolean>;
}

export function listRetentionRules(nowMs: number): RetentionRule[] {
  const getCutoff = (dayCount: number): Date => new Date(nowMs - dayCount * DAY_MS);
  return [
    {
      table: 'installationTombstones',
      isExpired: sql`deleted_at < ${getCutoff(TOMBSTONE_DAYS)}`,
    },
    {
      table: 'arrivalSubscriptions',
      isExpired: sql`sched_arr < ${new Date(nowMs - ARRIVAL_SUBSCRIPTION_TTL_MIN * MINUTE_MS)}`,
    },
    {
      table: 'notificationLog',
      isExpired: sql`sent_at < ${getCutoff(NOTIFICATION_LOG_DAYS)}`,
    },
    {
      table: 'notificationHistory',
      isExpired: sql`sent_at < ${getCutoff(NOTIFICATION_HISTORY_DAYS)}`,
    },
    {
      table: 'observedArrivals',
      isExpired: sql`service_date < ${getCutoff(OBSERVED_ARRIVAL_DAYS).toISOString()}::date`,
    },
    {
      table: 'installations',
      isExpired: sql`
        last_seen_at < ${getCutoff(IDLE_INSTALLATION_DAYS)} and (
          push_token is null or not exists (
            select from favourites where install_id = installations.install_id
            union all
            select from arrival_subscriptions where install_id = installations.install_id
          )
        )`,
    },
    {
      table: 'installations',
      isExpired: sql`last_seen_at < ${getCutoff(INSTALLATION_DAYS)}`,
    },
  ];
}
