import { SECOND_MS } from '../domain/time';
import type {
  ApiClient,
  PasskeyOptionsResponse,
  SessionResponse,
  SyncResponse,
} from './ApiClient';
import { createHttpClient } from './createHttpClient';

const DEFAULT_TIMEOUT_MS = 15 * SECOND_MS;
/** For a photo or a page of 200 records on a slow mobile connection. */
const TRANSFER_TIMEOUT_MS = 60 * SECOND_MS;

export function createApiClient(baseUrl: string): ApiClient {
  const httpClient = createHttpClient(baseUrl, DEFAULT_TIMEOUT_MS);
  return {
    async getPasskeyOptions(ceremony) {
      const response = await httpClient.post<PasskeyOptionsResponse>(
        '/auth/passkey/options',
        { ceremony }
      );
      return response.data;
    },

    async verifyPasskey(request) {
      const response = await httpClient.post<SessionResponse>(
        '/auth/passkey/verify',
        request
      );
      return response.data;
    },

    async signOut(token) {
      await httpClient.post('/auth/signout', undefined, {
        headers: getAuthorizationHeader(token),
      });
    },

    async deleteAccount(token) {
      await httpClient.delete('/account', {
        headers: getAuthorizationHeader(token),
        // A 200 from a proxy's fallback page does not confirm the deletion.
        validateStatus: status => status === 204,
      });
    },

    async syncLocations(token, request) {
      const response = await httpClient.post<SyncResponse>('/sync', request, {
        headers: getAuthorizationHeader(token),
        timeout: TRANSFER_TIMEOUT_MS,
      });
      return response.data;
    },

    async uploadPhoto(token, key, bytes) {
      await httpClient.put(getPhotoPath(key), bytes, {
        headers: {
          ...getAuthorizationHeader(token),
          'Content-Type': 'image/jpeg',
        },
        timeout: TRANSFER_TIMEOUT_MS,
      });
    },

    async downloadPhoto(token, key) {
      const response = await httpClient.get<ArrayBuffer>(getPhotoPath(key), {
        headers: getAuthorizationHeader(token),
        responseType: 'arraybuffer',
        timeout: TRANSFER_TIMEOUT_MS,
      });
      return response.data;
    },
  };
}

function getAuthorizationHeader(token: string): { Authorization: string } {
  return { Authorization: `Bearer ${token}` };
}

function getPhotoPath(key: string): string {
  return `/photos/${encodeURIComponent(key)}`;
}
