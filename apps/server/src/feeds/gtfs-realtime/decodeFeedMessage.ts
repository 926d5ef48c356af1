import { transit_realtime } from 'gtfs-realtime-bindings';

import { UpstreamError } from '../../http/UpstreamError';

const { FeedMessage } = transit_realtime;

/**
 * Decodes protobuf to the input of `parseFeedMessage`. `toObject` omits unset fields, which a
 * decoded message reports as 0.
 */
export function decodeFeedMessage(body: Uint8Array): unknown {
  try {
    return FeedMessage.toObject(FeedMessage.decode(body), { longs: Number, enums: String });
  } catch {
    throw new UpstreamError(`The response of ${body.length} bytes is not a protobuf FeedMessage`);
  }
}
