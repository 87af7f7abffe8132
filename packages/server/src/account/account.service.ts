import { Injectable } from '@nestjs/common';
import { Database, type Transaction } from '../database/database.js';
import { AccountDeletedException } from './account-deleted.exception.js';
import { type Account, AccountRepository } from './account.repository.js';

@Injectable()
export class AccountService {
  constructor(
    private readonly database: Database,
    private readonly accounts: AccountRepository
  ) {}

  /**
   * Runs `callback` in a transaction that holds the account's row lock. Every
   * write to an account's locations and photos takes it, which serializes those
   * writes across instances.
   */
  runWithLock<T>(
    accountId: string,
    callback: (transaction: Transaction, account: Account) => Promise<T>
  ): Promise<T> {
    return this.database.runTransaction(async transaction => {
      const account = await this.accounts.lockAccount(transaction, accountId);
      if (!account) {
        throw new AccountDeletedException();
      }
      return callback(transaction, account);
    });
  }

  deleteAccount(accountId: string): Promise<void> {
    return this.accounts.deleteAccount(accountId);
  }
}
