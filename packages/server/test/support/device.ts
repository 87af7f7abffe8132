import type { WebAuthnEmulator } from 'nid-webauthn-emulator';
import supertest from 'supertest';
import type { SyncResponseDto } from '../../src/sync/sync.dto.js';
import { createAuthenticator, createSession } from './passkey.js';
import type { TestServer } from './server.js';

export function createJpeg(byteCount = 64, fill = 0) {
  const content = Buffer.alloc(byteCount, fill);
  content.set([0xff, 0xd8, 0xff, 0xe0]);
  return content;
}

/** A signed-in client that keeps its sync cursor. */
export class Device {
  cursor: string | null = null;

  constructor(
    readonly server: TestServer,
    readonly authenticator: WebAuthnEmulator,
    readonly token: string,
    readonly userId: string
  ) {}

  get request() {
    return supertest
      .agent(this.server.url)
      .auth(this.token, { type: 'bearer' });
  }

  /** Signs in to the same account with a new session. */
  async addDevice(server = this.server) {
    const { token, userId } = await createSession(
      server.request,
      this.authenticator,
      'authentication'
    );
    return new Device(server, this.authenticator, token, userId);
  }

  async syncPage(locations: unknown[] = []): Promise<SyncResponseDto> {
    const { body } = await this.request
      .post('/sync')
      .send({ cursor: this.cursor, locations })
      .expect(200);
    this.cursor = body.cursor;
    return body;
  }

  /** Uploads `locations` in batches and follows hasMore to the last page. */
  async syncAll(locations: unknown[] = []) {
    const pending = [...locations];
    const pages: SyncResponseDto[] = [];
    do {
      pages.push(await this.syncPage(pending.splice(0, 200)));
    } while (pending.length > 0 || pages.at(-1)?.hasMore);
    return { pages, locations: pages.flatMap(page => page.locations) };
  }

  /** Lists the account's stored records without moving this device's cursor. */
  async listStoredLocations() {
    const observer = new Device(
      this.server,
      this.authenticator,
      this.token,
      this.userId
    );
    return (await observer.syncAll()).locations;
  }

  putPhoto(key: string, content = createJpeg()) {
    return this.request.put(`/photos/${key}`).type('image/jpeg').send(content);
  }

  getPhoto(key: string) {
    return this.request.get(`/photos/${key}`);
  }
}

export async function registerDevice(
  server: TestServer,
  authenticator = createAuthenticator()
) {
  const { token, userId } = await createSession(server.request, authenticator);
  return new Device(server, authenticator, token, userId);
}
