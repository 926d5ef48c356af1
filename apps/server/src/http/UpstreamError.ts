/** A failed request to another service. `status` is set when the service answered with one. */
export class UpstreamError extends Error {
  override readonly name = 'UpstreamError';

  constructor(
    message: string,
    readonly status?: number,
  ) {
    super(message);
  }
}
