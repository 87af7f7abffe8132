import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';

function createDegreesSchema(maxDegrees: number): z.ZodType<number> {
  return z
    .preprocess(
      // z.coerce would read an empty parameter as 0.
      value =>
        typeof value === 'string' && value.trim() ? Number(value) : value,
      z.number().min(-maxDegrees).max(maxDegrees)
    )
    .nonoptional();
}

export class CoordinatesDto extends createZodDto(
  z.object({ lat: createDegreesSchema(90), lon: createDegreesSchema(180) })
) {}

export class AddressDto extends createZodDto(
  z.object({
    street: z.string().min(1).nullable(),
    houseRange: z
      .string()
      .min(1)
      .nullable()
      .describe('Both sides of the block, such as "800–899".'),
    city: z.string(),
    postcode: z.string().min(1).nullable(),
    countryCode: z.string(),
  })
) {}
