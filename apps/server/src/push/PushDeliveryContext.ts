import type { PushPlatform } from '@departure-tracker/domain';
import type { Logger } from 'pino';

import type { Database } from '../database/Database';
import type { Clock } from '../time/Clock';

export interface PushDeliveryContext {
  database: Database;
  platform: PushPlatform;
  clock: Clock;
  logger: Logger;
}
