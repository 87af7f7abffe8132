import { Injectable } from '@nestjs/common';
import { createHash, randomBytes } from 'node:crypto';
import { AccountDeletedException } from '../account/account-deleted.exception.js';
import type { Account } from '../account/account.repository.js';
import { SessionsRepository } from './sessions.repository.js';

const TOKEN_BYTES = 32;

export interface Session {
  /** The account as it was when the request was authenticated. */
  account: Account;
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
    const row = await this.sessions.findSessionAccount(tokenHash);
    if (!row) {
      return undefined;
    }
    const { needsRenewal, ...account } = row;
    if (needsRenewal) {
      await this.sessions.renewSession(tokenHash);
    }
    return { account, tokenHash };
  }

  revokeSession(session: Session): Promise<void> {
    return this.sessions.deleteSession(session.tokenHash);
  }
}
