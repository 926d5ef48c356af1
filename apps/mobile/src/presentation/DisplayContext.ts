import type { CalendarDate } from '@departure-tracker/domain';

import type { Network } from '../network/Network';
import type { Freshness } from './Freshness';

/** What the pure presentation functions need besides the record that they describe. */
export interface DisplayContext {
  network: Network;
  freshness: Freshness;
  today: CalendarDate;
}
