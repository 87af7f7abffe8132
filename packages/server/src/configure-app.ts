import type { NestApplicationOptions } from '@nestjs/common';
import type { NestExpressApplication } from '@nestjs/platform-express';
import helmet from 'helmet';
import { Logger } from 'nestjs-pino';
import { pinoHttp } from 'pino-http';
import type { ServerConfig } from './config/environment.js';
import { serverConfig } from './config/server.config.js';
import { createLoggerOptions } from './logging/logger-options.js';

export const APP_OPTIONS: NestApplicationOptions = {
  // Each route parses its own body: see common/body-parser.interceptor.ts.
  bodyParser: false,
  // Creation errors are thrown to the caller, which reports them once.
  abortOnError: false,
  logger: false,
};

export function configureApp(app: NestExpressApplication): void {
  const config = app.get<ServerConfig>(serverConfig.KEY);
  app.useLogger(app.get(Logger));
  app.set('trust proxy', config.TRUSTED_PROXIES);
  app.set('etag', false);
  app.use(pinoHttp(createLoggerOptions(config)));
  app.use(helmet());
  app.enableCors({ origin: config.CORS_ORIGINS });
}
