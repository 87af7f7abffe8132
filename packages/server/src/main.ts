import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { Logger } from 'nestjs-pino';
import { AppModule } from './app.module.js';
import { runCommand } from './cli/run-command.js';
import type { ServerConfig } from './config/environment.js';
import { serverConfig } from './config/server.config.js';
import { APP_OPTIONS, configureApp } from './configure-app.js';
import { checkConnection } from './database/check-connection.js';

await runCommand(async () => {
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule,
    APP_OPTIONS
  );
  const config = app.get<ServerConfig>(serverConfig.KEY);
  await checkConnection(config.DATABASE_URL);
  configureApp(app);
  app.enableShutdownHooks();
  await app.listen(config.PORT);
  app.get(Logger).log(`Listening at ${await app.getUrl()}`);
});
