import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';

export const CHALLENGE_TIMEOUT_MS = 5 * 60_000;

interface Challenge {
  challenge: string;
  /** The account that a registration creates; null for an authentication. */
  newAccountId: string | null;
}

@Injectable()
export class ChallengesRepository {
  constructor(private readonly database: Database) {}

  async insertChallenge(
    id: string,
    { challenge, newAccountId }: Challenge
  ): Promise<void> {
    await this.database.query(
      `INSERT INTO challenges (id, challenge, new_account_id, expires_at)
       VALUES ($1, $2, $3, now() + $4 * interval '1 millisecond')`,
      [id, challenge, newAccountId, CHALLENGE_TIMEOUT_MS]
    );
  }

  /** Deletes and returns an unexpired challenge, so only one caller gets it. */
  async consumeChallenge(id: string): Promise<Challenge | undefined> {
    const { rows } = await this.database.query<Challenge>(
      `DELETE FROM challenges WHERE id = $1 AND expires_at > now()
       RETURNING challenge, new_account_id AS "newAccountId"`,
      [id]
    );
    return rows[0];
  }

  async deleteExpiredChallenges(): Promise<void> {
    await this.database.query(
      `DELETE FROM challenges WHERE id IN (
         SELECT id FROM challenges WHERE expires_at <= now()
         FOR UPDATE SKIP LOCKED
       )`
    );
  }
}
