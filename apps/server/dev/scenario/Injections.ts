import type { AlertUpdate } from '../../src/feeds/FeedUpdate';
import type { RunBehaviour } from './scenario';

/** What the /dev routes have added to the scenario. */
export class Injections {
  readonly behavioursByRunKey = new Map<string, Partial<RunBehaviour>>();
  /** Indexed by station id, then by run key. */
  readonly platformsByStationId = new Map<string, Map<string, string | null>>();
  /** Stations to poll before their turn, so that an injected platform shows at once. */
  readonly pendingStationIds: string[] = [];
  readonly alerts: AlertUpdate[] = [];
  isOutageActive = false;
}
