import type { PushMessage } from './PushSender';

// Both services limit a payload to 4,096 bytes. The rest is for the longest valid `data`.
const MAX_TITLE_BYTES = 256;
const MAX_BODY_BYTES = 1024;
const ELLIPSIS = '…';

type PushText = Pick<PushMessage, 'title' | 'body'>;

/** The size of `text` inside a JSON string, where an escaped character takes up to 6 bytes. */
function countJsonBytes(text: string): number {
  return Buffer.byteLength(JSON.stringify(text)) - '""'.length;
}

function truncateText(text: string, maxBytes: number): string {
  if (countJsonBytes(text) <= maxBytes) {
    return text;
  }
  let prefix = '';
  let byteCount = countJsonBytes(ELLIPSIS);
  for (const character of text) {
    byteCount += countJsonBytes(character);
    if (byteCount > maxBytes) {
      break;
    }
    prefix += character;
  }
  return prefix + ELLIPSIS;
}

export function truncatePushText({ title, body }: PushText): PushText {
  return { title: truncateText(title, MAX_TITLE_BYTES), body: truncateText(body, MAX_BODY_BYTES) };
}
