import { Module } from '@nestjs/common';
import { LoggerModule } from 'nestjs-pino';
import type {
  SerializedError,
  SerializedRequest,
  SerializedResponse,
} from 'pino';
import type { ServerConfig } from '../config/environment.js';
import { serverConfig } from '../config/server.config.js';

// Allowlists. The defaults log the bearer token, the client address, the query
// string (coordinates) and a PostgreSQL error's copy of the failing row.
const serializers = {
  req: ({ method, url }: SerializedRequest) => ({
    method,
    path: url.split('?')[0],
  }),
  res: ({ statusCode }: SerializedResponse) => ({ statusCode }),
  err: ({ type, message, stack }: SerializedError) => ({
    type,
    message,
    stack,
  }),
};

@Module({
  imports: [
    LoggerModule.forRootAsync({
      inject: [serverConfig.KEY],
      useFactory: (config: ServerConfig) => ({
        pinoHttp: { level: config.LOG_LEVEL, serializers },
      }),
    }),
  ],
})
export class LoggingModule {}
