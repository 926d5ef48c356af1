import type { ErrorEvent } from '@sentry/react-native';

const QUERY_STRING = /\?[^\s"']+/g;
const COORDINATE = /-?\b\d{1,3}\.\d+/g;
/** Install secrets and APNs tokens have at least 64 characters; FCM tokens have more. */
const SECRET = /[\w:-]{64,}/g;

function redactText(text: string | undefined): string | undefined {
  return text
    ?.replace(QUERY_STRING, '?[query]')
    .replace(SECRET, '[secret]')
    .replace(COORDINATE, '[number]');
}

/** Removes what could locate the rider or grant access. A library's error can quote its input. */
export function redactEvent(event: ErrorEvent): ErrorEvent {
  return {
    ...event,
    breadcrumbs: undefined,
    // Sentry copies the fields of a thrown non-Error object into `extra`.
    extra: undefined,
    request: undefined,
    user: undefined,
    message: redactText(event.message),
    exception: event.exception && {
      values: event.exception.values?.map((exception) => ({
        ...exception,
        value: redactText(exception.value),
      })),
    },
  };
}
