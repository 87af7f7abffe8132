import type { components } from './schema.generated';

type Schemas = components['schemas'];

export type Ceremony = Schemas['PasskeyOptionsRequestDto']['ceremony'];
export type PasskeyOptionsResponse = Schemas['PasskeyOptionsResponseDto'];
export type PasskeyVerifyRequest = Schemas['PasskeyVerifyRequestDto'];
export type SessionResponse = Schemas['SessionDto'];
export type SyncRequest = Schemas['SyncRequestDto'];
export type SyncResponse = Schemas['SyncResponseDto'];

/** The server's account routes. Each method rejects with an `ApiError`. */
export interface ApiClient {
  getPasskeyOptions(ceremony: Ceremony): Promise<PasskeyOptionsResponse>;
  verifyPasskey(request: PasskeyVerifyRequest): Promise<SessionResponse>;
  signOut(token: string): Promise<void>;
  deleteAccount(token: string): Promise<void>;
  syncLocations(token: string, request: SyncRequest): Promise<SyncResponse>;
  uploadPhoto(token: string, key: string, bytes: ArrayBuffer): Promise<void>;
  downloadPhoto(token: string, key: string): Promise<ArrayBuffer>;
}
