/** No reply from the API: a connection failure, a timeout or a captive portal. */
export class NetworkError extends Error {
  override name = 'NetworkError';
}

/** A reply with a 4xx or 5xx status. It proves that the phone is connected. */
export class HttpError extends Error {
  override name = 'HttpError';

  constructor(
    message: string,
    readonly status: number,
    readonly headers: Headers,
  ) {
    super(message);
  }
}

export function hasHttpStatus(error: unknown, status: number): error is HttpError {
  return error instanceof HttpError && error.status === status;
}
