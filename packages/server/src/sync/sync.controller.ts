import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiBody, ApiOkResponse } from '@nestjs/swagger';
import { ApiSessionAuth, CurrentSession } from '../auth/auth.decorators.js';
import type { Session } from '../auth/sessions.service.js';
import { ParseJsonBody } from '../common/body-parser.interceptor.js';
import { ApiErrorResponse } from '../common/error.dto.js';
import {
  PAGE_SIZE,
  SyncEnvelopeDto,
  SyncRequestDto,
  SyncResponseDto,
} from './sync.dto.js';
import { SyncService } from './sync.service.js';

// Fits the largest valid record with each character as a 6-byte JSON escape.
const MAX_RECORD_BYTES = 92 * 1024;

@Controller('sync')
@ApiSessionAuth()
export class SyncController {
  constructor(private readonly sync: SyncService) {}

  @Post()
  @HttpCode(HttpStatus.OK)
  @ParseJsonBody(PAGE_SIZE * MAX_RECORD_BYTES)
  @ApiBody({ type: SyncRequestDto })
  @ApiOkResponse({ type: SyncResponseDto, description: 'One page of changes.' })
  @ApiErrorResponse(
    HttpStatus.BAD_REQUEST,
    'The cursor or the locations array is malformed.'
  )
  @ApiErrorResponse(HttpStatus.PAYLOAD_TOO_LARGE, 'The body is too large.')
  syncLocations(
    @CurrentSession() session: Session,
    @Body() body: SyncEnvelopeDto
  ): Promise<SyncResponseDto> {
    return this.sync.syncLocations(session.account, body);
  }
}
