import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';

const jsonObjectSchema = z.record(z.string(), z.unknown());

export class PasskeyOptionsRequestDto extends createZodDto(
  z.object({ ceremony: z.enum(['registration', 'authentication']) })
) {}

export class PasskeyOptionsResponseDto extends createZodDto(
  z.object({
    challengeId: z.uuid(),
    options: jsonObjectSchema.describe(
      'PublicKeyCredentialCreationOptionsJSON or PublicKeyCredentialRequestOptionsJSON.'
    ),
  })
) {}

export class PasskeyVerifyRequestDto extends createZodDto(
  z.object({
    challengeId: z.uuid(),
    credential: jsonObjectSchema.describe(
      "RegistrationResponseJSON or AuthenticationResponseJSON, matching the challenge's ceremony."
    ),
  })
) {}

export class SessionDto extends createZodDto(
  z.object({ token: z.string(), userId: z.uuid() })
) {}
