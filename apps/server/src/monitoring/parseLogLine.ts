import { z } from 'zod';

const logLineSchema = z.looseObject({
  level: z.number(),
  msg: z.string().optional(),
  err: z.object({ message: z.string(), stack: z.string().optional() }).optional(),
});

/** Parses a line that a logger of `createLogger` wrote. */
export function parseLogLine(line: string): z.infer<typeof logLineSchema> {
  return logLineSchema.parse(JSON.parse(line));
}
