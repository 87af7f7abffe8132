import {
  applyDecorators,
  createParamDecorator,
  HttpStatus,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiBearerAuth } from '@nestjs/swagger';
import type { Request } from 'express';
import { ApiErrorResponse } from '../common/error.dto.js';
import type { Session } from './sessions.service.js';

export interface AuthenticatedRequest extends Request {
  session: Session;
}

/** Exempts a route from the global AuthGuard. */
export const Public = Reflector.createDecorator<undefined, boolean>({
  transform: () => true,
});

export const CurrentSession = createParamDecorator(
  (_data: unknown, context): Session =>
    context.switchToHttp().getRequest<AuthenticatedRequest>().session
);

/** Documents a route's bearer token and its 401 response. */
export function ApiSessionAuth(): MethodDecorator & ClassDecorator {
  return applyDecorators(
    ApiBearerAuth(),
    ApiErrorResponse(
      HttpStatus.UNAUTHORIZED,
      'The token is missing, expired or revoked.'
    )
  );
}
