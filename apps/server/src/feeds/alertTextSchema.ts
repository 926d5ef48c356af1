import { z } from 'zod';

/** Removes NUL and unpaired surrogates, which PostgreSQL cannot store in a notification. */
export const alertTextSchema = z
  .string()
  .overwrite((text) => text.replace(/[\0\p{Cs}]/gu, ''))
  .trim();
