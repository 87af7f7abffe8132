import {
  Body,
  Controller,
  Header,
  HttpCode,
  HttpStatus,
  Post,
} from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { ParseJsonBody } from '../common/body-parser.interceptor.js';
import { ApiErrorResponse } from '../common/error.dto.js';
import { RateLimit } from '../rate-limit/rate-limit.decorator.js';
import { ApiSessionAuth, CurrentSession, Public } from './auth.decorators.js';
import {
  PasskeyOptionsRequestDto,
  PasskeyOptionsResponseDto,
  PasskeyVerifyRequestDto,
  SessionDto,
} from './auth.dto.js';
import { PasskeysService } from './passkeys.service.js';
import { type Session, SessionsService } from './sessions.service.js';

const MAX_BODY_BYTES = 32 * 1024;

@Controller('auth')
@RateLimit('RATE_LIMIT_AUTH')
export class AuthController {
  constructor(
    private readonly passkeys: PasskeysService,
    private readonly sessions: SessionsService
  ) {}

  @Post('passkey/options')
  @Public()
  @HttpCode(HttpStatus.OK)
  @ParseJsonBody(MAX_BODY_BYTES)
  @ApiOkResponse({
    type: PasskeyOptionsResponseDto,
    description: 'A single-use challenge.',
  })
  @ApiErrorResponse(HttpStatus.BAD_REQUEST, 'The ceremony is invalid.')
  createPasskeyOptions(
    @Body() body: PasskeyOptionsRequestDto
  ): Promise<PasskeyOptionsResponseDto> {
    return body.ceremony === 'registration'
      ? this.passkeys.startRegistration()
      : this.passkeys.startAuthentication();
  }

  @Post('passkey/verify')
  @Public()
  @HttpCode(HttpStatus.OK)
  @Header('Cache-Control', 'no-store')
  @ParseJsonBody(MAX_BODY_BYTES)
  @ApiOkResponse({ type: SessionDto, description: 'A new session.' })
  @ApiErrorResponse(HttpStatus.BAD_REQUEST, 'A field is malformed.')
  @ApiErrorResponse(
    HttpStatus.UNAUTHORIZED,
    'The challenge or the credential was refused.'
  )
  async verifyPasskey(
    @Body() body: PasskeyVerifyRequestDto
  ): Promise<SessionDto> {
    const userId = await this.passkeys.finishCeremony(body);
    return { token: await this.sessions.createToken(userId), userId };
  }

  @Post('signout')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiSessionAuth()
  @ApiNoContentResponse({ description: 'The session is revoked.' })
  signOut(@CurrentSession() session: Session): Promise<void> {
    return this.sessions.revokeSession(session);
  }
}
