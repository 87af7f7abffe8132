import type { NetworkMonitor } from '../../src/adapters/NetworkMonitor';
import { ApiError, type ApiErrorReason } from '../../src/api/ApiError';

interface DelayedResponse {
  /** Resolves when the server has handled the request. */
  handled: Promise<void>;
  release: () => void;
}

type Interceptor = <Response>(handle: () => Response) => Promise<Response>;

/** Counts a fake server's requests and injects faults into them. */
export class FakeServerTransport<Route extends string> {
  /** Includes the requests that were attempted offline. */
  requestCount = 0;
  /** While set, every request fails with it before the server handles it. */
  failureReason: ApiErrorReason | null = null;
  /** Per route, a queue of which each request consumes one. */
  private readonly interceptors = new Map<Route, Interceptor[]>();

  /** Lets one request succeed, so that the next queued fault hits a later one. */
  allowNextRequest(route: Route): void {
    this.enqueueInterceptor(route, async handle => handle());
  }

  failNextRequest(route: Route, reason: ApiErrorReason = 'unavailable'): void {
    this.enqueueInterceptor(route, () => Promise.reject(new ApiError(reason)));
  }

  /** The server handles the request, and the client times out. */
  loseNextResponse(route: Route): void {
    this.enqueueInterceptor(route, async handle => {
      handle();
      throw new ApiError('timeout');
    });
  }

  /** The server handles the request, and the response waits for `release`. */
  delayNextResponse(route: Route): DelayedResponse {
    let release = (): void => undefined;
    const released = new Promise<void>(resolve => {
      release = resolve;
    });
    const handled = new Promise<void>(resolveHandled => {
      this.enqueueInterceptor(route, async handle => {
        try {
          return handle();
        } finally {
          resolveHandled();
          await released;
        }
      });
    });
    return { handled, release };
  }

  clearFaults(): void {
    this.failureReason = null;
    this.interceptors.clear();
  }

  protected async sendRequest<Response>(
    networkMonitor: NetworkMonitor,
    route: Route,
    handle: () => Response
  ): Promise<Response> {
    this.requestCount += 1;
    if (!networkMonitor.isConnected()) {
      throw new ApiError('network');
    }
    if (this.failureReason) {
      throw new ApiError(this.failureReason);
    }
    const interceptor = this.interceptors.get(route)?.shift();
    return interceptor ? interceptor(handle) : handle();
  }

  private enqueueInterceptor(route: Route, interceptor: Interceptor): void {
    const queue = this.interceptors.get(route) ?? [];
    this.interceptors.set(route, [...queue, interceptor]);
  }
}
