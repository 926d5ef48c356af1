import { idSchema } from '@departure-tracker/domain';
import { z } from 'zod';

import { createBoundedListSchema } from '../createBoundedListSchema';

/** `2026-07-17 16:50:00`: the agency's time, without an offset. */
export const localDateTimeSchema = z
  .string()
  .regex(/^\d{4}-\d\d-\d\d \d\d:\d\d:\d\d$/)
  .transform((text) => text.replace(' ', 'T'))
  .pipe(z.iso.datetime({ local: true }));

/** Null, a blank and "-" all mean that no platform is assigned. */
export const platformSchema = z
  .string()
  .trim()
  .nullish()
  .transform((platform) => (platform && platform !== '-' ? platform : null))
  .pipe(idSchema.nullable());

/** The API can write an empty list as null, and a list of one as that element. */
export function convertToList(value: unknown): unknown[] {
  return [value ?? []].flat();
}

export function createListSchema<Element>(elementSchema: z.ZodType<Element>): z.ZodType<Element[]> {
  return z.preprocess(convertToList, createBoundedListSchema(elementSchema)).default([]);
}
