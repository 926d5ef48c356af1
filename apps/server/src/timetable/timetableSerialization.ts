import { setImmediate } from 'node:timers/promises';
import { Deserializer, Serializer } from 'node:v8';

import { listTripTemplates } from './listTripTemplates';
import type { Timetable, TripTemplate } from './Timetable';

// A timetable in one worker message would block the receiving thread while it is deserialized.
// Its parts are therefore written first, in batches that can be read one at a time. V8 writes each
// object once per serializer, so the timetable that follows holds only references to them.

const TEMPLATES_PER_BATCH = 100;

function listBatches({ services }: Timetable): unknown[] {
  const templates = listTripTemplates(services);
  const templateBatches: TripTemplate[][] = [];
  for (let index = 0; index < templates.length; index += TEMPLATES_PER_BATCH) {
    templateBatches.push(templates.slice(index, index + TEMPLATES_PER_BATCH));
  }
  return [...templateBatches, ...services];
}

export function serializeTimetable(timetable: Timetable): Buffer {
  const batches = listBatches(timetable);
  const serializer = new Serializer();
  serializer.writeHeader();
  serializer.writeUint32(batches.length);
  batches.forEach((batch) => serializer.writeValue(batch));
  serializer.writeValue(timetable);
  return serializer.releaseBuffer();
}

/** Yields to the event loop between batches. */
export async function deserializeTimetable(bytes: Uint8Array): Promise<Timetable> {
  const deserializer = new Deserializer(bytes);
  deserializer.readHeader();
  const batchCount = deserializer.readUint32();
  for (let batchIndex = 0; batchIndex < batchCount; batchIndex += 1) {
    deserializer.readValue();
    await setImmediate();
  }
  return deserializer.readValue() as Timetable;
}
