import { registerBoardRoutes } from '../boards/registerBoardRoutes';
import { registerNextRunRoutes } from '../favourites/registerNextRunRoutes';
import { registerJourneyRoutes } from '../journeys/registerJourneyRoutes';
import { type NetworkDependencies, registerNetworkRoutes } from '../network/registerNetworkRoutes';
import { registerTripRoutes } from '../trips/registerTripRoutes';
import { registerVehicleRoutes } from '../vehicles/registerVehicleRoutes';
import type { HttpServer } from './HttpServer';

/** These routes read memory only, so they keep working while the database or a feed is down. */
export function registerTransitRoutes(server: HttpServer, dependencies: NetworkDependencies): void {
  registerNetworkRoutes(server, dependencies);
  registerBoardRoutes(server, dependencies);
  registerJourneyRoutes(server, dependencies);
  registerTripRoutes(server, dependencies);
  registerVehicleRoutes(server, dependencies);
  registerNextRunRoutes(server, dependencies);
}
