import { Injectable, UnauthorizedException } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { parseInput } from '../common/validation.js';
import type {
  PasskeyOptionsResponseDto,
  PasskeyVerifyRequestDto,
} from './auth.dto.js';
import { ChallengesRepository } from './challenges.repository.js';
import {
  authenticationSchema,
  registrationSchema,
} from './credential.schema.js';
import { PasskeysRepository } from './passkeys.repository.js';
import { refuseCredential, WebAuthnService } from './webauthn.service.js';

@Injectable()
export class PasskeysService {
  constructor(
    private readonly webAuthn: WebAuthnService,
    private readonly challenges: ChallengesRepository,
    private readonly passkeys: PasskeysRepository
  ) {}

  async startRegistration(): Promise<PasskeyOptionsResponseDto> {
    const newAccountId = randomUUID();
    const options = await this.webAuthn.createRegistrationOptions(newAccountId);
    return this.startCeremony(options, newAccountId);
  }

  async startAuthentication(): Promise<PasskeyOptionsResponseDto> {
    const options = await this.webAuthn.createAuthenticationOptions();
    return this.startCeremony(options, null);
  }

  /** Returns the account id. A failed attempt also consumes the challenge. */
  async finishCeremony(request: PasskeyVerifyRequestDto): Promise<string> {
    const stored = await this.challenges.consumeChallenge(request.challengeId);
    if (!stored) {
      throw new UnauthorizedException(
        'challengeId: unknown, expired or already used'
      );
    }
    return stored.newAccountId
      ? this.finishRegistration(request, stored.challenge, stored.newAccountId)
      : this.finishAuthentication(request, stored.challenge);
  }

  private async startCeremony(
    options: { challenge: string },
    newAccountId: string | null
  ): Promise<PasskeyOptionsResponseDto> {
    const challengeId = randomUUID();
    await this.challenges.insertChallenge(challengeId, {
      challenge: options.challenge,
      newAccountId,
    });
    return { challengeId, options };
  }

  private async finishRegistration(
    request: PasskeyVerifyRequestDto,
    challenge: string,
    accountId: string
  ): Promise<string> {
    const { credential } = parseInput(registrationSchema, request);
    const passkey = await this.webAuthn.verifyRegistration(
      credential,
      challenge
    );
    const isInserted = await this.passkeys.insertAccountWithPasskey({
      ...passkey,
      accountId,
    });
    if (!isInserted) {
      refuseCredential('already registered');
    }
    return accountId;
  }

  private async finishAuthentication(
    request: PasskeyVerifyRequestDto,
    challenge: string
  ): Promise<string> {
    const { credential } = parseInput(authenticationSchema, request);
    const passkey = await this.passkeys.findPasskey(credential.id);
    if (!passkey) {
      refuseCredential('not registered');
    }
    const signatureCount = await this.webAuthn.verifyAuthentication(
      credential,
      challenge,
      passkey
    );
    await this.passkeys.updateSignatureCount(passkey.id, signatureCount);
    return passkey.accountId;
  }
}
