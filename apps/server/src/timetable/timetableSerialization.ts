import { setImmediate } from 'node:timers/promises';
import { Deserializer, Serializer } from 'node:v8';

import type { Timetable } from './Timetable';

// A timetable in one worker message would block the receiving thread while it is deserialized.
// Its trips are therefore written one by one, to be read in batches. V8 writes each object once per
// serializer, so the timetable that follows holds only references to them.

const TRIPS_PER_BATCH = 250;

export function serializeTimetable(timetable: Timetable): Buffer<ArrayBuffer> {
  const trips = [...timetable.tripsByCalendar.values()].flat();
  const serializer = new Serializer();
  serializer.writeHeader();
  serializer.writeUint32(trips.length);
  trips.forEach((trip) => serializer.writeValue(trip));
  serializer.writeValue(timetable);
  return serializer.releaseBuffer();
}

/** Yields to the event loop between batches. */
export async function deserializeTimetable(bytes: Uint8Array): Promise<Timetable> {
  const deserializer = new Deserializer(bytes);
  deserializer.readHeader();
  const tripCount = deserializer.readUint32();
  for (let tripIndex = 0; tripIndex < tripCount; tripIndex += 1) {
    deserializer.readValue();
    if (tripIndex % TRIPS_PER_BATCH === 0) {
      await setImmediate();
    }
  }
  return deserializer.readValue() as Timetable;
}
