import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

type RecordedRequest = Pick<IncomingMessage, 'method' | 'url' | 'headers'> & {
  body: Buffer;
};

/** An HTTP server that records the last request and sends a fixed response. */
export class LoopbackServer {
  lastRequest: RecordedRequest | null = null;
  /** Null leaves each request unanswered. */
  response: { status: number; body?: string | Buffer } | null = null;

  private readonly server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    this.lastRequest = { method, url, headers, body: await buffer(request) };
    if (this.response) {
      response.writeHead(this.response.status).end(this.response.body);
    }
  });

  get baseUrl(): string {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async start(): Promise<void> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
  }

  dropNextConnection(): void {
    this.server.once('request', request =>
      request.on('end', () => request.socket.destroy())
    );
  }

  async stop(): Promise<void> {
    this.server.closeAllConnections();
    await once(this.server.close(), 'close');
  }
}

/** Returns a server that listens during each test of the calling file. */
export function setUpLoopbackServer(): LoopbackServer {
  const server = new LoopbackServer();
  beforeEach(() => {
    server.response = null;
    return server.start();
  });
  afterEach(() => server.stop());
  return server;
}
