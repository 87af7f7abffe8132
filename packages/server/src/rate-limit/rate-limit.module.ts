import { type ExecutionContext, Module } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { minutes, ThrottlerGuard, ThrottlerModule } from '@nestjs/throttler';
import type { ServerConfig } from '../config/environment.js';
import { serverConfig } from '../config/server.config.js';
import { RateLimit } from './rate-limit.decorator.js';

@Module({
  imports: [
    ThrottlerModule.forRootAsync({
      inject: [serverConfig.KEY, Reflector],
      useFactory: (config: ServerConfig, reflector: Reflector) => ({
        errorMessage: 'Rate limit exceeded',
        throttlers: [
          {
            ttl: minutes(1),
            limit: (context: ExecutionContext) => {
              const variable = reflector.get(RateLimit, context.getClass());
              return config[variable ?? 'RATE_LIMIT_DEFAULT'];
            },
          },
        ],
      }),
    }),
  ],
  providers: [ThrottlerGuard],
  exports: [ThrottlerGuard],
})
export class RateLimitModule {}
