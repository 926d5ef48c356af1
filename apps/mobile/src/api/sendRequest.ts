import { SECOND_MS } from '@departure-tracker/domain';

import { ApiError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

export interface ApiRequest {
  method?: 'POST' | 'PUT' | 'DELETE';
  /** Each segment is encoded, so an id can hold any character. */
  path: string[];
  query?: Record<string, string | number | boolean | undefined>;
  body?: object;
  installSecret?: string;
}

function buildUrl(serverUrl: string, { path, query = {} }: ApiRequest): string {
  const url = [serverUrl, ...path.map(encodeURIComponent)].join('/');
  const parameters = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return parameters.length > 0 ? `${url}?${parameters.join('&')}` : url;
}

/** Resolves to the JSON body, or to undefined for status 204. */
export async function sendRequest(serverUrl: string, request: ApiRequest): Promise<unknown> {
  const { method = 'GET', body, installSecret } = request;
  // React Native has no AbortSignal.timeout.
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(buildUrl(serverUrl, request), {
      method,
      headers: {
        ...(body && { 'Content-Type': 'application/json' }),
        ...(installSecret && { Authorization: `Bearer ${installSecret}` }),
      },
      body: body && JSON.stringify(body),
      signal: abortController.signal,
    });
    if (!response.ok) {
      throw new ApiError(response.status);
    }
    return response.status === 204 ? undefined : await response.json();
  } finally {
    clearTimeout(timer);
  }
}
