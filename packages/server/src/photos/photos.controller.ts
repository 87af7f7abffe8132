import {
  Body,
  Controller,
  Get,
  Header,
  HttpCode,
  HttpStatus,
  Param,
  Put,
  StreamableFile,
} from '@nestjs/common';
import {
  ApiBody,
  ApiConsumes,
  ApiNoContentResponse,
  ApiOkResponse,
} from '@nestjs/swagger';
import { ApiSessionAuth, CurrentSession } from '../auth/auth.decorators.js';
import type { Session } from '../auth/sessions.service.js';
import { ParseRawBody } from '../common/body-parser.interceptor.js';
import { ApiErrorResponse } from '../common/error.dto.js';
import { PhotoParamsDto } from './photos.dto.js';
import { PhotosService } from './photos.service.js';

const MEDIA_TYPE = 'image/jpeg';
const MAX_PHOTO_BYTES = 2 * 1024 * 1024;
const BINARY_SCHEMA = { type: 'string', format: 'binary' };

@Controller('photos')
@ApiSessionAuth()
export class PhotosController {
  constructor(private readonly photos: PhotosService) {}

  @Put(':key')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ParseRawBody(MEDIA_TYPE, MAX_PHOTO_BYTES)
  @ApiConsumes(MEDIA_TYPE)
  @ApiBody({ schema: BINARY_SCHEMA })
  @ApiNoContentResponse({ description: 'The photo is stored.' })
  @ApiErrorResponse(HttpStatus.BAD_REQUEST, 'The key or the JPEG is malformed.')
  @ApiErrorResponse(HttpStatus.CONFLICT, 'The account holds 2,000 photos.')
  @ApiErrorResponse(HttpStatus.PAYLOAD_TOO_LARGE, 'The body exceeds 2 MiB.')
  @ApiErrorResponse(
    HttpStatus.UNSUPPORTED_MEDIA_TYPE,
    'Content-Type is not image/jpeg.'
  )
  putPhoto(
    @CurrentSession() session: Session,
    @Param() { key }: PhotoParamsDto,
    @Body() content: Buffer
  ): Promise<void> {
    return this.photos.savePhoto(session.account.id, key, content);
  }

  @Get(':key')
  @Header('Cache-Control', 'no-store')
  @ApiOkResponse({
    description: 'The photo.',
    content: { [MEDIA_TYPE]: { schema: BINARY_SCHEMA } },
  })
  @ApiErrorResponse(HttpStatus.BAD_REQUEST, 'The key is malformed.')
  @ApiErrorResponse(HttpStatus.NOT_FOUND, 'The account has no such photo.')
  async getPhoto(
    @CurrentSession() session: Session,
    @Param() { key }: PhotoParamsDto
  ): Promise<StreamableFile> {
    const content = await this.photos.getPhoto(session.account.id, key);
    return new StreamableFile(content, { type: MEDIA_TYPE });
  }
}
