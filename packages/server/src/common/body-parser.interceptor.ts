// Middleware runs before guards and an interceptor runs after them. Parsing
// here means that a throttled or unauthenticated request is never buffered.
import {
  BadRequestException,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
  PayloadTooLargeException,
  UnsupportedMediaTypeException,
  UseInterceptors,
} from '@nestjs/common';
import express, { type Request, type Response } from 'express';
import { promisify } from 'node:util';
import type { Observable } from 'rxjs';

class BodyParserInterceptor implements NestInterceptor {
  private readonly parseBody: (
    request: Request,
    response: Response
  ) => Promise<void>;

  constructor(
    format: 'json' | 'raw',
    private readonly mediaType: string,
    private readonly maxBytes: number
  ) {
    this.parseBody = promisify(
      express[format]({ type: mediaType, limit: maxBytes })
    );
  }

  async intercept(
    context: ExecutionContext,
    next: CallHandler
  ): Promise<Observable<unknown>> {
    const http = context.switchToHttp();
    const request = http.getRequest<Request>();
    if (!request.is(this.mediaType)) {
      throw new UnsupportedMediaTypeException(
        `Content-Type: expected a body of type ${this.mediaType}`
      );
    }
    try {
      await this.parseBody(request, http.getResponse<Response>());
    } catch (error) {
      // The parser's own message quotes the body, so it is not passed on.
      throw (error as { type?: string }).type === 'entity.too.large'
        ? new PayloadTooLargeException(`body: exceeds ${this.maxBytes} bytes`)
        : new BadRequestException(`body: malformed ${this.mediaType}`);
    }
    return next.handle();
  }
}

export function ParseJsonBody(maxBytes: number): MethodDecorator {
  return UseInterceptors(
    new BodyParserInterceptor('json', 'application/json', maxBytes)
  );
}

export function ParseRawBody(
  mediaType: string,
  maxBytes: number
): MethodDecorator {
  return UseInterceptors(new BodyParserInterceptor('raw', mediaType, maxBytes));
}
