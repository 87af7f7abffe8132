import { Module } from '@nestjs/common';
import { AuthController } from './auth.controller.js';
import { AuthGuard } from './auth.guard.js';
import { ChallengesRepository } from './challenges.repository.js';
import { PasskeysRepository } from './passkeys.repository.js';
import { PasskeysService } from './passkeys.service.js';
import { SessionsRepository } from './sessions.repository.js';
import { SessionsService } from './sessions.service.js';
import { WebAuthnService } from './webauthn.service.js';

@Module({
  controllers: [AuthController],
  providers: [
    AuthGuard,
    ChallengesRepository,
    PasskeysRepository,
    PasskeysService,
    SessionsRepository,
    SessionsService,
    WebAuthnService,
  ],
  exports: [AuthGuard, ChallengesRepository, SessionsRepository],
})
export class AuthModule {}
