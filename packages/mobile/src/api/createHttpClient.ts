import axios, { AxiosError, type AxiosInstance, HttpStatusCode } from 'axios';
import { ApiError, type ApiErrorReason } from './ApiError';

const REASONS_BY_STATUS: Partial<Record<number, ApiErrorReason>> = {
  [HttpStatusCode.Unauthorized]: 'unauthorized',
  [HttpStatusCode.NotFound]: 'notFound',
  [HttpStatusCode.RequestTimeout]: 'timeout',
  [HttpStatusCode.TooManyRequests]: 'unavailable',
};

/** Creates an axios instance whose requests reject with an `ApiError`. */
export function createHttpClient(
  baseUrl: string,
  timeoutMs: number
): AxiosInstance {
  const httpClient = axios.create({
    baseURL: baseUrl,
    timeout: timeoutMs,
    transitional: { clarifyTimeoutError: true },
  });
  httpClient.interceptors.response.use(undefined, (error: AxiosError) => {
    throw new ApiError(getErrorReason(error), error.message);
  });
  return httpClient;
}

function getErrorReason({ code, response }: AxiosError): ApiErrorReason {
  if (!response) {
    return code === AxiosError.ETIMEDOUT ? 'timeout' : 'network';
  }
  const isClientError = response.status >= 400 && response.status < 500;
  return (
    REASONS_BY_STATUS[response.status] ??
    (isClientError ? 'refused' : 'unavailable')
  );
}
