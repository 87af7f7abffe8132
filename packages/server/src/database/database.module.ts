import { Global, Module } from '@nestjs/common';
import type { ServerConfig } from '../config/environment.js';
import { serverConfig } from '../config/server.config.js';
import { Database } from './database.js';

@Global()
@Module({
  providers: [
    {
      provide: Database,
      inject: [serverConfig.KEY],
      useFactory: (config: ServerConfig) => new Database(config.DATABASE_URL),
    },
  ],
  exports: [Database],
})
export class DatabaseModule {}
