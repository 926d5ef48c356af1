/** The server answered with a status outside 200 to 299. */
export class ApiError extends Error {
  constructor(readonly status: number) {
    super(`The server answered with HTTP status ${status}`);
  }
}

export function hasHttpStatus(error: unknown, statuses: number[]): boolean {
  return error instanceof ApiError && statuses.includes(error.status);
}
