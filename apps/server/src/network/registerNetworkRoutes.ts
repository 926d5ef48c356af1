import { type NetworkResponse, networkResponseSchema } from '@departure-tracker/domain';
import etag from '@fastify/etag';

import type { HttpServer } from '../http/HttpServer';
import type { RegionConfig } from '../region/RegionConfig';
import type { TransitStore } from '../transit/TransitStore';

export interface NetworkDependencies {
  store: TransitStore;
  region: RegionConfig;
  isSampleData: boolean;
}

function buildNetworkResponse({
  store,
  region,
  isSampleData,
}: NetworkDependencies): NetworkResponse {
  const { schedule } = store.getState();
  return {
    region: {
      name: region.name,
      operatorName: region.operatorName,
      timeZone: schedule.timeZone,
      hubStationId: schedule.hubStationId,
      attribution: region.attribution,
      guarantee: region.guarantee ?? null,
      isSampleData,
    },
    lastServiceDate: schedule.lastServiceDate,
    stations: [...schedule.stations],
    lines: [...schedule.lines],
  };
}

export function registerNetworkRoutes(server: HttpServer, dependencies: NetworkDependencies): void {
  // In a scope of its own, so that responses that change on every request are not hashed.
  void server.register(async (scope) => {
    // Weak, because compression changes the bytes.
    await scope.register(etag, { weak: true });
    scope.get(
      '/network',
      {
        schema: {
          summary: 'Get the region, its stations and its lines',
          response: { 200: networkResponseSchema },
        },
      },
      (_request, reply) => {
        reply.header('cache-control', 'no-cache');
        return buildNetworkResponse(dependencies);
      },
    );
  });
}
