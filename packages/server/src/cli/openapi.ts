// Writes openapi.json. With --check, fails when the file is stale instead.
import { NestFactory } from '@nestjs/core';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { cleanupOpenApiDoc } from 'nestjs-zod';
import { readFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { AppModule } from '../app.module.js';
import { APP_OPTIONS } from '../configure-app.js';
import { runCommand } from './run-command.js';

const OUTPUT_FILE = new URL('../../openapi.json', import.meta.url);

async function generateDocument(): Promise<string> {
  // Preview mode instantiates no provider, so it needs no database.
  const app = await NestFactory.create(AppModule, {
    ...APP_OPTIONS,
    preview: true,
  });
  const metadata = new DocumentBuilder()
    .setOpenAPIVersion('3.1.0')
    .setTitle('CurbClock API')
    .setVersion('1.0.0')
    .addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
    .addGlobalResponse({ status: 429, description: 'Rate limit exceeded.' })
    .build();
  const document = SwaggerModule.createDocument(app, metadata, {
    operationIdFactory: (_controllerName, methodName) => methodName,
  });
  await app.close();
  return `${JSON.stringify(cleanupOpenApiDoc(document), null, 2)}\n`;
}

await runCommand(async () => {
  const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
  const document = await generateDocument();
  if (!values.check) {
    await writeFile(OUTPUT_FILE, document);
  } else if (document !== (await readFile(OUTPUT_FILE, 'utf8'))) {
    throw new Error(
      'openapi.json is stale. Run `npm run openapi --prefix packages/server`.'
    );
  }
});
