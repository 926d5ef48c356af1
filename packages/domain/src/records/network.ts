import { z } from 'zod';

import { coordinatesSchema, idSchema } from './primitives';

export const modeSchema = z.enum(['train', 'bus']);
export type Mode = z.infer<typeof modeSchema>;

/** Installed apps update late, so each enum in a response has a fallback for a later value. */
const responseModeSchema = modeSchema.catch('bus');

export const stationSchema = z.object({
  id: idSchema,
  name: z.string(),
  shortName: z.string().describe('The name without the suffix that the operator adds to stations.'),
  code: z.string(),
  ...coordinatesSchema.shape,
  modes: z.array(responseModeSchema),
  isHub: z.boolean(),
});
export type Station = z.infer<typeof stationSchema>;

export const lineSchema = z.object({
  id: idSchema,
  name: z.string(),
  corridor: z.string().describe('Shared by lines that pair through the hub; otherwise the id.'),
  mode: responseModeSchema,
  colour: z.string().regex(/^#[0-9A-F]{6}$/),
});
export type Line = z.infer<typeof lineSchema>;

export const attributionSchema = z.object({
  text: z.string().min(1),
  url: z.httpUrl().optional(),
});

export const guaranteeSchema = z.object({
  thresholdMin: z.int().positive(),
  modes: z.array(modeSchema),
  claimUrl: z.httpUrl().optional(),
  claimPeriodDays: z.int().positive().optional(),
});
export type Guarantee = z.infer<typeof guaranteeSchema>;

export const regionSchema = z.object({
  name: z.string(),
  operatorName: z.string(),
  timeZone: z.string(),
  hubStationId: idSchema,
  attribution: z.array(attributionSchema),
  guarantee: guaranteeSchema.extend({ modes: z.array(responseModeSchema) }).nullable(),
  isSampleData: z.boolean().describe('True when live data is simulated. The app says so.'),
});
export type Region = z.infer<typeof regionSchema>;
