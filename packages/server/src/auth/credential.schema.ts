// The members of a WebAuthn response that verification reads. The optional
// ones are dropped, because iOS and Android differ in which they send.
import { z } from 'zod';

// WebAuthn limits a credential id to 1,023 bytes.
const MAX_CREDENTIAL_ID_LENGTH = 1364;

const base64UrlSchema = z
  .string()
  .regex(/^[\w-]+={0,2}$/, 'expected base64url');

const credentialSchema = z.object({
  id: base64UrlSchema.max(MAX_CREDENTIAL_ID_LENGTH),
  rawId: base64UrlSchema.max(MAX_CREDENTIAL_ID_LENGTH),
  type: z.literal('public-key').default('public-key'),
});

export const registrationSchema = z.object({
  credential: credentialSchema.extend({
    response: z.object({
      clientDataJSON: base64UrlSchema,
      attestationObject: base64UrlSchema,
    }),
  }),
});

export const authenticationSchema = z.object({
  credential: credentialSchema.extend({
    response: z.object({
      clientDataJSON: base64UrlSchema,
      authenticatorData: base64UrlSchema,
      signature: base64UrlSchema,
    }),
  }),
});

export type RegistrationCredential = z.infer<
  typeof registrationSchema
>['credential'];
export type AuthenticationCredential = z.infer<
  typeof authenticationSchema
>['credential'];
