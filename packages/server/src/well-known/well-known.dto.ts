import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';

export class AppleAssociationDto extends createZodDto(
  z.object({ webcredentials: z.object({ apps: z.array(z.string()) }) })
) {}

export class AssetLinkDto extends createZodDto(
  z.object({
    relation: z.array(z.string()),
    target: z.object({
      namespace: z.string(),
      package_name: z.string(),
      sha256_cert_fingerprints: z.array(z.string()),
    }),
  })
) {}
