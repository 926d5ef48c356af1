import { calendarDateSchema, idSchema, SECOND_MS } from '@departure-tracker/domain';
import { z } from 'zod';

/** The upper bound, in 2106, rejects a value given in milliseconds. */
export const epochSecondsSchema = z.uint32().optional();

/** Serialisers write an unset text field as an empty string. */
export const optionalIdSchema = z.union([
  idSchema.optional(),
  z.literal('').transform(() => undefined),
]);

export const vehicleDescriptorSchema = z.object({ id: optionalIdSchema }).optional();

export const startDateSchema = z
  .string()
  .transform((text) => text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3') || undefined)
  .pipe(calendarDateSchema.optional())
  .optional();

/** The bindings predate DELETED, so they decode it as its number. */
const PROTOBUF_DELETED = 7;

export const CANCELLED_RELATIONSHIPS = ['CANCELED', 'DELETED', PROTOBUF_DELETED];

/** Rejects relationships such as DUPLICATED, whose `tripId` names a run that they do not describe. */
export const tripDescriptorSchema = z.object({
  tripId: idSchema,
  startDate: startDateSchema,
  scheduleRelationship: z
    .literal(['SCHEDULED', 'NEW', ...CANCELLED_RELATIONSHIPS])
    .default('SCHEDULED'),
});

/** Serialisers write an unset time as 0. */
export function convertEpochSeconds(epochSeconds: number | undefined): number | undefined {
  return epochSeconds ? epochSeconds * SECOND_MS : undefined;
}
