/** The server answered with a status outside 200 to 299. */
export class ApiError extends Error {
  constructor(readonly status: number) {
    super(`The server answered with HTTP status ${status}`);
  }
}

export function hasHttpStatus(error: unknown, statuses: number[]): boolean {
  return error instanceof ApiError && statuses.includes(error.status);
}

/** Whether the server refused the request itself, so that a retry gets the same answer. */
export function isPermanentError(error: unknown): boolean {
  return hasHttpStatus(error, [400, 404]);
}
