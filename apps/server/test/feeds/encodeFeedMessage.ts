import { transit_realtime } from 'gtfs-realtime-bindings';

const { FeedMessage } = transit_realtime;

/** Encodes entities that have camelCase names and enum names. An entity's id defaults to its index. */
export function encodeFeedMessage(entities: object[], header = {}) {
  const message = FeedMessage.fromObject({
    header: { gtfsRealtimeVersion: '2.0', ...header },
    entity: entities.map((entity, index) => ({ id: String(index), ...entity })),
  });
  return FeedMessage.encode(message).finish();
}
