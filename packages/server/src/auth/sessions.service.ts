import { Injectable } from '@nestjs/common';
import { createHash, randomBytes } from 'node:crypto';
import { AccountDeletedException } from '../account/account-deleted.exception.js';
import { SessionsRepository } from './sessions.repository.js';

const TOKEN_BYTES = 32;

export interface Session {
  accountId: string;
  tokenHash: Buffer;
}

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

@Injectable()
export class SessionsService {
  constructor(private readonly sessions: SessionsRepository) {}

  async createToken(accountId: string): Promise<string> {
    const token = randomBytes(TOKEN_BYTES).toString('base64url');
    if (!(await this.sessions.insertSession(hashToken(token), accountId))) {
      throw new AccountDeletedException();
    }
    return token;
  }

  async authenticateToken(token: string): Promise<Session | undefined> {
    const tokenHash = hashToken(token);
    const session = await this.sessions.findActiveSession(tokenHash);
    if (!session) {
      return undefined;
    }
    if (session.needsRenewal) {
      await this.sessions.renewSession(tokenHash);
    }
    return { accountId: session.accountId, tokenHash };
  }

  revokeSession(session: Session): Promise<void> {
    return this.sessions.deleteSession(session.tokenHash);
  }
}
