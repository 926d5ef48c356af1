import { vehiclesResponseSchema } from '@departure-tracker/domain';

import type { HttpServer } from '../http/HttpServer';
import type { TransitStore } from '../transit/TransitStore';
import { buildVehiclesResponse } from './buildVehiclesResponse';

export function registerVehicleRoutes(
  server: HttpServer,
  { store }: { store: TransitStore },
): void {
  server.get(
    '/vehicles',
    {
      schema: {
        summary: 'List the position of every vehicle',
        response: { 200: vehiclesResponseSchema },
      },
    },
    () => buildVehiclesResponse(store.getState()),
  );
}
