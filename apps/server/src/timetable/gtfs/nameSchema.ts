import { z } from 'zod';

/** Text that riders see. Line breaks, tabs and no-break spaces become single spaces. */
export const nameSchema = z.string().overwrite((name) => name.replace(/\s+/g, ' '));
