import type { Adapters } from '../../adapters/Adapters';
import type { Ceremony, SessionResponse } from '../../api/ApiClient';

/** Has the device answer a challenge from the server, and the server verify the answer. */
export async function runCeremony(
  ceremony: Ceremony,
  {
    apiClient,
    passkeyProvider,
  }: Pick<Adapters, 'apiClient' | 'passkeyProvider'>
): Promise<SessionResponse> {
  const { challengeId, options } = await apiClient.getPasskeyOptions(ceremony);
  const credential =
    ceremony === 'registration'
      ? await passkeyProvider.createCredential(options)
      : await passkeyProvider.getCredential(options);
  return apiClient.verifyPasskey({ challengeId, credential });
}
