import { Injectable } from '@nestjs/common';
import type { WebAuthnCredential } from '@simplewebauthn/server';
import { Database } from '../database/database.js';

type Passkey = WebAuthnCredential & { accountId: string };

@Injectable()
export class PasskeysRepository {
  constructor(private readonly database: Database) {}

  /** Inserts neither row and returns false when the credential id exists. */
  async insertAccountWithPasskey(passkey: Passkey): Promise<boolean> {
    const { rowCount } = await this.database.query(
      `WITH passkey AS (
         INSERT INTO passkeys (credential_id, account_id, public_key, signature_count)
         VALUES ($1, $2, $3, $4)
         ON CONFLICT DO NOTHING
         RETURNING account_id
       )
       INSERT INTO accounts (id) SELECT account_id FROM passkey`,
      [passkey.id, passkey.accountId, passkey.publicKey, passkey.counter]
    );
    return rowCount === 1;
  }

  async findPasskey(credentialId: string): Promise<Passkey | undefined> {
    const { rows } = await this.database.query<Passkey>(
      `SELECT credential_id AS id, account_id AS "accountId",
              public_key AS "publicKey", signature_count AS counter
       FROM passkeys WHERE credential_id = $1`,
      [credentialId]
    );
    return rows[0];
  }

  async updateSignatureCount(
    credentialId: string,
    signatureCount: number
  ): Promise<void> {
    await this.database.query(
      `UPDATE passkeys SET signature_count = GREATEST(signature_count, $2)
       WHERE credential_id = $1`,
      [credentialId, signatureCount]
    );
  }
}
