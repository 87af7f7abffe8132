import {
  Passkey,
  type PasskeyCreateRequest,
  type PasskeyGetRequest,
} from 'react-native-passkey';
import { z } from 'zod';
import {
  type PasskeyCredential,
  PasskeyError,
  type PasskeyErrorReason,
  type PasskeyProvider,
} from '../PasskeyProvider';

// The library rejects with a plain `{ error, message }` object.
const rejectionSchema = z.object({ error: z.string() });

// The server's options are WebAuthn JSON, which the OpenAPI file leaves untyped.
export const nativePasskeyProvider: PasskeyProvider = {
  isSupported: () => Passkey.isSupported(),
  createCredential: options =>
    awaitCredential(Passkey.create(options as unknown as PasskeyCreateRequest)),
  getCredential: options =>
    awaitCredential(Passkey.get(options as unknown as PasskeyGetRequest)),
};

async function awaitCredential(
  ceremony: Promise<{ id: string }>
): Promise<PasskeyCredential> {
  try {
    const credential = await ceremony;
    // The server requires `rawId`, which the library may omit. In JSON it equals `id`.
    return { rawId: credential.id, ...credential };
  } catch (error) {
    throw new PasskeyError(getErrorReason(error), error);
  }
}

function getErrorReason(error: unknown): PasskeyErrorReason {
  switch (rejectionSchema.safeParse(error).data?.error) {
    case 'UserCancelled':
      return 'canceled';
    case 'NoCredentials':
      return 'noPasskey';
    case 'TimedOut':
      return 'timeout';
    default:
      return 'failed';
  }
}
