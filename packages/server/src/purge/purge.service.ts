import { Injectable, Logger } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { AccountService } from '../account/account.service.js';
import { ChallengesRepository } from '../auth/challenges.repository.js';
import { SessionsRepository } from '../auth/sessions.repository.js';
import { PhotosRepository } from '../photos/photos.repository.js';
import { LocationsRepository } from '../sync/locations.repository.js';

/**
 * Every instance runs the purge. Each step is idempotent and either holds one
 * account's lock or skips locked rows, so concurrent runs cannot deadlock.
 */
@Injectable()
export class PurgeService {
  private readonly logger = new Logger(PurgeService.name);

  constructor(
    private readonly accounts: AccountService,
    private readonly challenges: ChallengesRepository,
    private readonly sessions: SessionsRepository,
    private readonly locations: LocationsRepository,
    private readonly photos: PhotosRepository
  ) {}

  @Cron(CronExpression.EVERY_HOUR, { name: 'purge', waitForCompletion: true })
  async purgeExpiredData(): Promise<void> {
    await this.challenges.deleteExpiredChallenges();
    await this.sessions.deleteExpiredSessions();

    const accountIds = new Set([
      ...(await this.locations.listAccountIdsToPurge()),
      ...(await this.photos.listAccountIdsToPurge()),
    ]);
    for (const accountId of accountIds) {
      await this.purgeAccount(accountId);
    }
    this.logger.log(`Purge finished for ${accountIds.size} accounts`);
  }

  private async purgeAccount(accountId: string): Promise<void> {
    try {
      await this.accounts.runWithLock(accountId, async transaction => {
        await this.locations.purgeTombstones(transaction, accountId);
        await this.photos.purgeOrphans(transaction, accountId);
      });
    } catch (error) {
      // One failure must not block the other accounts. The next run retries.
      this.logger.warn(`Purge skipped an account: ${String(error)}`);
    }
  }
}
