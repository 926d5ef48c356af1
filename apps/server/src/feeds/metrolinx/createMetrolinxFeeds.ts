import { SECOND_MS } from '@departure-tracker/domain';

import type { FeedRequest, RealtimeFeed } from '../FeedSource';
import type { FeedUpdate } from '../FeedUpdate';
import { parseFeedMessage } from '../gtfs-realtime/parseFeedMessage';
import { RailStationRotation } from '../RailStationRotation';
import { convertFeedMessageJson } from './convertFeedMessageJson';
import { MetrolinxClient, type MetrolinxOptions } from './MetrolinxClient';
import { parseEnvelope } from './parseEnvelope';
import { parseExceptions } from './parseExceptions';
import { parseGlanceTrips } from './parseGlanceTrips';
import { parseNextServices } from './parseNextServices';
import { parseServiceAlerts } from './parseServiceAlerts';
import { parseUnionDepartures } from './parseUnionDepartures';

const GLANCE_ENDPOINTS = ['ServiceataGlance/Trains/All', 'ServiceataGlance/Buses/All'];

/** Together these feeds make about one call a second, whatever the number of riders. */
export function createMetrolinxFeeds(options: MetrolinxOptions): RealtimeFeed[] {
  const client = new MetrolinxClient(options);
  const stationRotation = new RailStationRotation();
  return [
    {
      name: 'tripUpdates',
      pollIntervalMs: 15 * SECOND_MS,
      fetchUpdate: (request) => fetchTripUpdates(client, request),
    },
    {
      name: 'vehiclePositions',
      pollIntervalMs: 15 * SECOND_MS,
      fetchUpdate: (request) => fetchVehiclePositions(client, request),
    },
    {
      name: 'hubPlatforms',
      pollIntervalMs: 15 * SECOND_MS,
      fetchUpdate: (request) => fetchHubPlatforms(client, request),
    },
    {
      name: 'stationPlatforms',
      // One of about 70 stations per poll, so each is visited about every 2 minutes.
      pollIntervalMs: 1.5 * SECOND_MS,
      fetchUpdate: (request) => fetchStationPlatforms(client, stationRotation, request),
    },
    {
      name: 'cancellations',
      pollIntervalMs: 30 * SECOND_MS,
      fetchUpdate: (request) => fetchCancellations(client, request),
    },
    {
      name: 'alerts',
      pollIntervalMs: 30 * SECOND_MS,
      fetchUpdate: (request) => fetchAlerts(client, request),
    },
  ];
}

async function fetchTripUpdates(
  client: MetrolinxClient,
  request: FeedRequest,
): Promise<FeedUpdate> {
  const json = await client.fetchJson('Gtfs/Feed/TripUpdates', request);
  return parseFeedMessage('tripUpdates', convertFeedMessageJson(json), request);
}

async function fetchVehiclePositions(
  client: MetrolinxClient,
  request: FeedRequest,
): Promise<FeedUpdate> {
  const responses = await Promise.all(
    GLANCE_ENDPOINTS.map((endpoint) => client.fetchJson(endpoint, request)),
  );
  const batches = responses.map((json) => parseEnvelope(json, 'Trips.Trip', request));
  const batch = {
    timestampMs: Math.min(...batches.map(({ timestampMs }) => timestampMs)),
    rawEntities: batches.flatMap(({ rawEntities }) => rawEntities),
  };
  return { feedName: 'vehiclePositions', ...parseGlanceTrips(batch, request.schedule) };
}

async function fetchHubPlatforms(
  client: MetrolinxClient,
  request: FeedRequest,
): Promise<FeedUpdate> {
  const json = await client.fetchJson('ServiceUpdate/UnionDepartures/All', request);
  const batch = parseEnvelope(json, 'AllDepartures.Trip', request);
  return { feedName: 'hubPlatforms', ...parseUnionDepartures(batch, request.schedule.timeZone) };
}

async function fetchStationPlatforms(
  client: MetrolinxClient,
  stationRotation: RailStationRotation,
  request: FeedRequest,
): Promise<FeedUpdate> {
  const { schedule } = request;
  const stationId = stationRotation.takeNextStationId(schedule);
  const json = await client.fetchJson('Stop/NextService', request, stationId);
  const batch = parseEnvelope(json, 'NextService.Lines', request);
  return {
    feedName: 'stationPlatforms',
    stationId,
    ...parseNextServices(batch, schedule.timeZone),
  };
}

async function fetchCancellations(
  client: MetrolinxClient,
  request: FeedRequest,
): Promise<FeedUpdate> {
  const json = await client.fetchJson('ServiceUpdate/Exceptions/All', request);
  const batch = parseEnvelope(json, 'Trip', request);
  return { feedName: 'cancellations', ...parseExceptions(batch) };
}

async function fetchAlerts(client: MetrolinxClient, request: FeedRequest): Promise<FeedUpdate> {
  const json = await client.fetchJson('ServiceUpdate/ServiceAlert/All', request);
  const batch = parseEnvelope(json, 'Messages.Message', request);
  return { feedName: 'alerts', ...parseServiceAlerts(batch, request.schedule) };
}
