import type { Geocoder } from '../adapters/Geocoder';
import { addressSchema } from '../domain/location';
import { SECOND_MS } from '../domain/time';
import { isApiError } from './ApiError';
import { createHttpClient } from './createHttpClient';
import type { paths } from './schema.generated';

type ReverseQuery = paths['/geocode/reverse']['get']['parameters']['query'];

const LOOKUP_TIMEOUT_MS = 8 * SECOND_MS;

/** Sends the position and nothing else: no token and no device id. */
export function createGeocoder(baseUrl: string): Geocoder {
  const httpClient = createHttpClient(baseUrl, LOOKUP_TIMEOUT_MS);
  return {
    async lookUpAddress({ lat, lon }) {
      const params: ReverseQuery = { lat, lon };
      try {
        const response = await httpClient.get('/geocode/reverse', { params });
        return addressSchema.parse(response.data);
      } catch (error) {
        if (isApiError(error, 'notFound')) {
          return null;
        }
        throw error;
      }
    },
  };
}
