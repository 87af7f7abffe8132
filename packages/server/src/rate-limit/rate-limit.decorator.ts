import { Reflector } from '@nestjs/core';

/** Selects the variable that replaces RATE_LIMIT_DEFAULT for a controller. */
export const RateLimit = Reflector.createDecorator<
  'RATE_LIMIT_AUTH' | 'RATE_LIMIT_GEOCODE' | undefined
>();
