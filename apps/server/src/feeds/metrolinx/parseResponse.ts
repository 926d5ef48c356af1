import { z } from 'zod';

import { UpstreamError } from '../../http/UpstreamError';

/** As many as 8 MiB of real trip updates have. 8 MiB of `{},` would exhaust the heap. */
const MAX_VALUE_COUNT = 500_000;

const SUCCESS_CODES = ['200', '204'];

const errorEnvelopeSchema = z.object({
  Metadata: z.object({ ErrorCode: z.string().regex(/^\d{3}$/) }),
});

/** A failure can arrive under HTTP 200, with its status in `Metadata.ErrorCode`. */
export function parseResponse(body: Buffer, endpoint: string): unknown {
  const json = parseJson(body, endpoint);
  const errorCode = errorEnvelopeSchema.safeParse(json).data?.Metadata.ErrorCode;
  if (errorCode && !SUCCESS_CODES.includes(errorCode)) {
    throw new UpstreamError(`${endpoint} returned ErrorCode ${errorCode}`, Number(errorCode));
  }
  return json;
}

function parseJson(body: Buffer, endpoint: string): unknown {
  const text = new TextDecoder().decode(body);
  if (hasTooManyValues(text)) {
    throw new UpstreamError(`${endpoint} exceeds the limit of ${MAX_VALUE_COUNT} JSON values`);
  }
  try {
    return JSON.parse(text);
  } catch {
    throw new UpstreamError(`${endpoint} returned ${body.length} bytes that are not JSON`);
  }
}

/** Each nested value follows a comma or an opening bracket. Those inside strings count too. */
function hasTooManyValues(jsonText: string): boolean {
  return jsonText.split(/[,[{]/, MAX_VALUE_COUNT + 1).length > MAX_VALUE_COUNT;
}
