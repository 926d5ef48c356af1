import { z } from 'zod';

const MAX_LIST_LENGTH = 2000;

/** A list inside an entity. Its length is checked first, so that a huge one is refused quickly. */
export function createBoundedListSchema<Element>(
  elementSchema: z.ZodType<Element>,
): z.ZodType<Element[]> {
  return z.array(z.unknown()).max(MAX_LIST_LENGTH).pipe(z.array(elementSchema)).default([]);
}
