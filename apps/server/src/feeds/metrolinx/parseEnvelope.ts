import { z } from 'zod';

import { describeIssues } from '../../http/describeIssues';
import { UpstreamError } from '../../http/UpstreamError';
import type { FeedRequest } from '../FeedSource';
import type { RawBatch } from '../parseEntities';
import { convertToList, localDateTimeSchema } from './fieldSchemas';
import { parseRecentTime } from './parseRecentTime';

const NO_CONTENT_CODE = '204';

const envelopeSchema = z.object({
  Metadata: z.object({ TimeStamp: localDateTimeSchema, ErrorCode: z.string() }),
});
const containerSchema = z.record(z.string(), z.unknown());

/** Extracts the list at `listPath`, such as `Trips.Trip`, from a successful response. */
export function parseEnvelope(
  json: unknown,
  listPath: string,
  { schedule, nowMs }: FeedRequest,
): RawBatch {
  const result = envelopeSchema.safeParse(json);
  if (!result.success) {
    throw new UpstreamError(`Invalid envelope: ${describeIssues(result.error, 'response')}`);
  }
  const { TimeStamp, ErrorCode } = result.data.Metadata;
  return {
    timestampMs: parseRecentTime(TimeStamp, schedule.timeZone, nowMs),
    rawEntities: ErrorCode === NO_CONTENT_CODE ? [] : getList(json, listPath),
  };
}

/** A missing list is a failure: read as empty, it would reverse every cancellation. */
function getList(json: unknown, listPath: string): unknown[] {
  let value = json;
  for (const key of listPath.split('.')) {
    value = value === null ? null : containerSchema.safeParse(value).data?.[key];
  }
  if (typeof value !== 'object') {
    throw new UpstreamError(`Invalid envelope: ${listPath} must be a list`);
  }
  return convertToList(value);
}
