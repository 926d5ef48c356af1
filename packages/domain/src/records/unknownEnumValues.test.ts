import { alertSchema } from './alert';
import { journeySchema } from './journey';
import { guaranteeSchema, lineSchema } from './network';
import { notificationLogSchema } from './notification';
import { tripStatusSchema } from './tripRun';
import { weatherSchema } from './weather';

it.each([
  ['status', 'scheduled', tripStatusSchema],
  ['connectionStatus', 'atRisk', journeySchema.shape.connectionStatus],
  ['severity', 'warning', alertSchema.shape.severity],
  ['mode', 'bus', lineSchema.shape.mode],
  ['kind', 'disruption', notificationLogSchema.shape.kind],
  ['iconCode', 'unknown', weatherSchema.shape.iconCode],
])('reads an unknown %s in a response as "%s"', (_fieldName, expectedValue, schema) => {
  expect(schema.parse('addedLater')).toBe(expectedValue);
});

it("refuses an unknown mode in a region's guarantee configuration", () => {
  expect(guaranteeSchema.safeParse({ thresholdMin: 15, modes: ['ferry'] }).success).toBe(false);
});
