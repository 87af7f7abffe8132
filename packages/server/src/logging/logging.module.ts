import { Module } from '@nestjs/common';
import { LoggerModule } from 'nestjs-pino';
import type { ServerConfig } from '../config/environment.js';
import { serverConfig } from '../config/server.config.js';
import { createLoggerOptions } from './logger-options.js';

@Module({
  imports: [
    LoggerModule.forRootAsync({
      inject: [serverConfig.KEY],
      useFactory: (config: ServerConfig) => ({
        pinoHttp: createLoggerOptions(config),
        // configureApp logs requests instead. This module's middleware enables
        // AsyncLocalStorage, which slows every promise in the process.
        forRoutes: [],
      }),
    }),
  ],
})
export class LoggingModule {}
