import type { HttpStatus } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';

class ErrorDto extends createZodDto(
  z.object({ statusCode: z.number(), message: z.string() })
) {}

export function ApiErrorResponse(
  status: HttpStatus,
  description: string
): MethodDecorator & ClassDecorator {
  return ApiResponse({ status, description, type: ErrorDto });
}
