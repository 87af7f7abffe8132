import type { NestExpressApplication } from '@nestjs/platform-express';
import { Test } from '@nestjs/testing';
import supertest from 'supertest';
import { afterAll, inject } from 'vitest';
import { AppModule } from '../../src/app.module.js';
import { parseServerConfig } from '../../src/config/environment.js';
import { serverConfig } from '../../src/config/server.config.js';
import { APP_OPTIONS, configureApp } from '../../src/configure-app.js';
import { Database } from '../../src/database/database.js';
import { PurgeService } from '../../src/purge/purge.service.js';

export type TestServer = Awaited<ReturnType<typeof startServer>>;

/** Starts an instance that stops after the file's tests. Call at top level. */
export async function startServer(environment: NodeJS.ProcessEnv = {}) {
  const config = parseServerConfig({
    NODE_ENV: 'test',
    DATABASE_URL: inject('databaseUrl'),
    LOG_LEVEL: 'silent',
    RATE_LIMIT_AUTH: '10000',
    RATE_LIMIT_DEFAULT: '10000',
    ...environment,
  });
  const module = await Test.createTestingModule({ imports: [AppModule] })
    .overrideProvider(serverConfig.KEY)
    .useValue(config)
    .compile();
  const app = module.createNestApplication<NestExpressApplication>(APP_OPTIONS);
  configureApp(app);
  await app.listen(0, '127.0.0.1');
  afterAll(() => app.close());

  const url = await app.getUrl();
  return {
    app,
    url,
    request: supertest(url),
    database: app.get(Database),
    runPurge: () => app.get(PurgeService).purgeExpiredData(),
  };
}
