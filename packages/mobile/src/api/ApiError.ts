export type ApiErrorReason =
  /** No response: the device is offline or the server is unreachable. */
  | 'network'
  | 'timeout'
  /** 401. */
  | 'unauthorized'
  /** 404. */
  | 'notFound'
  /** Any other 4xx except 429: the same request would fail again. */
  | 'refused'
  /** 429 or 5xx: the same request may succeed later. */
  | 'unavailable';

/** Holds no request data, so logging it cannot expose a token or a position. */
export class ApiError extends Error {
  constructor(
    readonly reason: ApiErrorReason,
    message = `Request failed with reason "${reason}"`
  ) {
    super(message);
  }
}

export function isApiError(
  error: unknown,
  ...reasons: ApiErrorReason[]
): boolean {
  return error instanceof ApiError && reasons.includes(error.reason);
}

/** Returns true for a failure that other requests would share until it passes. */
export function isTransientError(error: unknown): boolean {
  return isApiError(error, 'network', 'timeout', 'unavailable');
}
