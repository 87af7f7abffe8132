import { ConfigModule, registerAs } from '@nestjs/config';
import { parseDatabaseUrl, parseServerConfig } from './environment.js';

export const serverConfig = registerAs('server', () =>
  parseServerConfig(process.env)
);

/** Reads DATABASE_URL from the environment or .env, outside a Nest app. */
export async function loadDatabaseUrl(): Promise<string> {
  await ConfigModule.forRoot();
  return parseDatabaseUrl(process.env);
}
