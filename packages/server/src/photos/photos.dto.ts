import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';

export class PhotoParamsDto extends createZodDto(z.object({ key: z.uuid() })) {}
