import type { Request, Response } from 'express';
import type { Options } from 'pino-http';
import type { ServerConfig } from '../config/environment.js';

export function createLoggerOptions(config: ServerConfig): Options {
  return {
    level: config.LOG_LEVEL,
    // Allowlists. The defaults log the bearer token, the client address, the
    // query string (coordinates) and a PostgreSQL error's copy of the row.
    wrapSerializers: false,
    serializers: {
      req: ({ method, path }: Request) => ({ method, path }),
      res: ({ statusCode }: Response) => ({ statusCode }),
      err: ({ name, message, stack }: Error) => ({ name, message, stack }),
    },
  };
}
