import { Module } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';
import { APP_GUARD, APP_PIPE } from '@nestjs/core';
import { ScheduleModule } from '@nestjs/schedule';
import { ThrottlerGuard } from '@nestjs/throttler';
import { AccountModule } from './account/account.module.js';
import { AuthGuard } from './auth/auth.guard.js';
import { AuthModule } from './auth/auth.module.js';
import { ValidationPipe } from './common/validation.js';
import { serverConfig } from './config/server.config.js';
import { DatabaseModule } from './database/database.module.js';
import { GeocodeModule } from './geocode/geocode.module.js';
import { HealthModule } from './health/health.module.js';
import { LoggingModule } from './logging/logging.module.js';
import { PhotosModule } from './photos/photos.module.js';
import { PurgeModule } from './purge/purge.module.js';
import { RateLimitModule } from './rate-limit/rate-limit.module.js';
import { SyncModule } from './sync/sync.module.js';
import { WellKnownModule } from './well-known/well-known.module.js';

@Module({
  imports: [
    ConfigModule.forRoot({ isGlobal: true, load: [serverConfig] }),
    ScheduleModule.forRoot(),
    LoggingModule,
    DatabaseModule,
    RateLimitModule,
    AuthModule,
    AccountModule,
    SyncModule,
    PhotosModule,
    GeocodeModule,
    PurgeModule,
    WellKnownModule,
    HealthModule,
  ],
  providers: [
    // Guards run in this order, so invalid tokens count toward the rate limit.
    { provide: APP_GUARD, useExisting: ThrottlerGuard },
    { provide: APP_GUARD, useExisting: AuthGuard },
    { provide: APP_PIPE, useClass: ValidationPipe },
  ],
})
export class AppModule {}
